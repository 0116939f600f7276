import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  use,
  useEffect,
  useMemo,
  useState,
} from "react";
import { AccessibilityInfo } from "react-native";

const TOAST_DURATION_MS = 6000;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface BottomBarSize {
  id: string;
  height: number;
}

interface ToastState {
  toast: Toast | null;
  /** The mounted viewports. The last one is on top and shows the toast. */
  viewportIds: string[];
  setViewportIds: Dispatch<SetStateAction<string[]>>;
  /** The bars that are stacked at the bottom of the focused screen. */
  bottomBars: BottomBarSize[];
  setBottomBars: Dispatch<SetStateAction<BottomBarSize[]>>;
}

type ShowToast = (toast: Toast | null) => void;

const ShowToastContext = createContext<ShowToast | null>(null);
const ToastStateContext = createContext<ToastState | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [viewportIds, setViewportIds] = useState<string[]>([]);
  const [bottomBars, setBottomBars] = useState<BottomBarSize[]>([]);
  const state = useMemo(
    () => ({ toast, viewportIds, setViewportIds, bottomBars, setBottomBars }),
    [toast, viewportIds, bottomBars],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ShowToastContext>
  );
}

/** Returns a function that replaces the current toast; null hides it. */
export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error("useShowToast requires a ToastProvider");
  return showToast;
}

export function useToastState(): ToastState {
  const state = use(ToastStateContext);
  if (!state) throw new Error("useToastState requires a ToastProvider");
  return state;
}

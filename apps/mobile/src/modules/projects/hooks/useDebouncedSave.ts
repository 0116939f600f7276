import { useCallback, useEffect, useRef } from "react";

import { useIsAppActive } from "../../../runtime/useRuntime";

const SAVE_DELAY_MS = 700;

interface DebouncedSave {
  scheduleSave: (text: string) => void;
  /** Saves the scheduled text now. */
  flushSave: () => void;
  isSaveScheduled: () => boolean;
}

/** Saves typed text after a pause, and at once on unmounting or when the app leaves the foreground. */
export function useDebouncedSave(saveText: (text: string) => void): DebouncedSave {
  const isAppActive = useIsAppActive();
  const scheduledSave = useRef<{ text: string; timer: ReturnType<typeof setTimeout> }>(null);

  const flushSave = useCallback(() => {
    if (!scheduledSave.current) return;
    const { text, timer } = scheduledSave.current;
    clearTimeout(timer);
    scheduledSave.current = null;
    saveText(text);
  }, [saveText]);
  useEffect(() => flushSave, [flushSave, isAppActive]);

  return {
    scheduleSave(text) {
      if (scheduledSave.current) clearTimeout(scheduledSave.current.timer);
      scheduledSave.current = { text, timer: setTimeout(flushSave, SAVE_DELAY_MS) };
    },
    flushSave,
    isSaveScheduled: useCallback(() => scheduledSave.current !== null, []),
  };
}

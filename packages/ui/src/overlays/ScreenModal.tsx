import { createContext, use, useLayoutEffect } from "react";
import { Keyboard, Modal, type ModalProps, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

/** false while another screen covers the enclosing one. */
export const ScreenFocusContext = createContext(true);

interface ScreenModalProps extends Pick<ModalProps, "animationType" | "children" | "transparent"> {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

/** An edge-to-edge modal. It is hidden while a link or a notification has opened another screen above its own. */
export function ScreenModal({ label, onClose, children, ...props }: ScreenModalProps) {
  const isScreenFocused = use(ScreenFocusContext);

  // A keyboard that is already open sends no event, so the modal's content would not avoid it.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Modal
      visible={isScreenFocused}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      aria-label={label}
      onRequestClose={onClose}
      {...props}
    >
      <View collapsable={false} onAccessibilityEscape={onClose} style={{ flex: 1 }}>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </View>
    </Modal>
  );
}

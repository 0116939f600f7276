import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

/** With a hardware keyboard or a Bluetooth scanner, iOS reports its shortcut bar as a keyboard of a lower height. */
const MIN_KEYBOARD_HEIGHT = 120;
// Only iOS reports the start of the keyboard's animation.
const SHOW_EVENT = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
const HIDE_EVENT = Platform.OS === "ios" ? "keyboardWillHide" : "keyboardDidHide";

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, (event) => setIsVisible(event.endCoordinates.height >= MIN_KEYBOARD_HEIGHT)),
      Keyboard.addListener(HIDE_EVENT, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isVisible;
}

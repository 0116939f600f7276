import { ScrollView, type ScrollViewProps } from "react-native";

export const MAX_CONTENT_WIDTH = 840;

/** Scrollable screen content with the screen margin and a gap between its children. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[
        { flexGrow: 1, alignSelf: "center", gap: 16, width: "100%", maxWidth: MAX_CONTENT_WIDTH, padding: 16 },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

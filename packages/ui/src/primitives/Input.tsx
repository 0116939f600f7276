import { useTranslation } from "@luxkontor/i18n";
import type { ComponentProps } from "react";
import { TextInput } from "react-native";

import { FONT_FAMILIES } from "../theme/fonts";
import { useColors, useIsDarkTheme } from "../theme/ThemeProvider";

export type InputProps = ComponentProps<typeof TextInput>;

/** A TextInput with the theme's font and colours and no frame. */
export function Input({ style, ...props }: InputProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors["text-muted"]}
      cursorColor={colors["accent-text"]}
      keyboardAppearance={useIsDarkTheme() ? "dark" : "light"}
      // An iOS number pad has no return key. The button that replaces it has an English label by default.
      inputAccessoryViewButtonLabel={t(props.enterKeyHint === "next" ? "common.next" : "common.done")}
      style={[
        { minWidth: 0, minHeight: 48, padding: 0, fontFamily: FONT_FAMILIES.body, fontSize: 16, color: colors.text },
        // The surrounding frame shows the focus.
        { outlineStyle: "solid", outlineWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}

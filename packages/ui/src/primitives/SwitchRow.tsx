import { Switch, useWindowDimensions } from "react-native";

import { COLORS } from "../theme/colors";
import { useColors } from "../theme/ThemeProvider";
import { ListRow, type ListRowProps } from "./ListRow";
import { XStack, YStack } from "./Stacks";
import { Touchable } from "./Touchable";

/** Above this font scale, a long word needs the width of the icon. */
const MAX_FONT_SCALE_WITH_ICON = 1.5;

interface SwitchRowProps extends Pick<ListRowProps, "title" | "description" | "icon" | "disabled"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, disabled, icon, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  const showsIcon = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_ICON;
  return (
    <XStack paddingRight={14}>
      {/* The text enlarges the touch target. Screen readers operate the switch itself. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={{ flex: 1 }}
      >
        <ListRow icon={showsIcon ? icon : undefined} {...rowProps} />
      </Touchable>
      <YStack>
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors["text-muted"], true: colors.accent }}
          thumbColor={COLORS.light.surface}
        />
      </YStack>
    </XStack>
  );
}

import { Switch } from "react-native";

import { COLORS } from "../theme/colors";
import { useColors } from "../theme/ThemeProvider";
import { ListRow, type ListRowProps } from "./ListRow";
import { XStack, YStack } from "./Stacks";
import { Touchable } from "./Touchable";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "description" | "icon" | "disabled"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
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
        <ListRow {...rowProps} />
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

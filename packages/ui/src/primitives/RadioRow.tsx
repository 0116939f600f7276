import { ListRow, type ListRowProps } from "./ListRow";
import { YStack } from "./Stacks";
import { Touchable } from "./Touchable";

interface RadioRowProps extends Pick<ListRowProps, "title" | "description" | "icon" | "disabled"> {
  isChecked: boolean;
  onPress: () => void;
}

export function RadioRow({ isChecked, onPress, disabled, ...rowProps }: RadioRowProps) {
  const indicator = (
    <YStack
      width={22}
      height={22}
      borderRadius="pill"
      borderWidth={isChecked ? 7 : 1.5}
      borderColor={isChecked ? "text" : "text-muted"}
      opacity={disabled ? 0.3 : 1}
    />
  );
  return (
    // The description of a disabled option gives the reason, so it keeps its contrast.
    <Touchable
      role="radio"
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      style={{ opacity: 1 }}
    >
      <ListRow {...rowProps} color={disabled ? "text-muted" : "text"} trailing={indicator} />
    </Touchable>
  );
}

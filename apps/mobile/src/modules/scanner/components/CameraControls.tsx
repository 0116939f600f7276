import { useTranslation } from "@luxkontor/i18n";
import { Icon, type IconSource, Text, Touchable, XStack, YStack } from "@luxkontor/ui";

const ZOOM_PRESETS = [1, 2, 4];
const CIRCLE_PROPS = {
  alignItems: "center",
  justifyContent: "center",
  width: "touch",
  height: "touch",
  borderRadius: "pill",
} as const;

interface OverlayButtonProps {
  icon: IconSource;
  label: string;
  /** Makes the button a switch. */
  isChecked?: boolean;
  onPress: () => void;
}

export function OverlayButton({ icon, label, isChecked, onPress }: OverlayButtonProps) {
  const role = isChecked === undefined ? "button" : "switch";
  return (
    <Touchable role={role} aria-label={label} aria-checked={isChecked} onPress={onPress}>
      <YStack {...CIRCLE_PROPS} backgroundColor={isChecked ? "accent" : "scrim"}>
        <Icon icon={icon} color={isChecked ? "on-accent" : "text"} />
      </YStack>
    </Touchable>
  );
}

/** The selected button shows the exact factor, which a pinch can move between two presets. */
export function ZoomButtons({ zoomFactor, onChange }: { zoomFactor: number; onChange: (zoomFactor: number) => void }) {
  const { t, formatNumber } = useTranslation();
  const selectedPreset = ZOOM_PRESETS.filter((preset) => preset <= zoomFactor).at(-1);
  return (
    <XStack role="radiogroup" gap={8}>
      {ZOOM_PRESETS.map((preset) => {
        const isSelected = preset === selectedPreset;
        const factor = isSelected ? Math.round(zoomFactor * 10) / 10 : preset;
        return (
          <Touchable
            key={preset}
            role="radio"
            aria-label={t("scanner.zoom", { factor })}
            aria-checked={isSelected}
            onPress={() => onChange(preset)}
          >
            <YStack {...CIRCLE_PROPS} backgroundColor="scrim">
              <Text variant="strong" fontSize={15} color={isSelected ? "accent" : "text"} allowFontScaling={false}>
                {`${formatNumber(factor)}×`}
              </Text>
            </YStack>
          </Touchable>
        );
      })}
    </XStack>
  );
}

import { useTranslation } from "@luxkontor/i18n";
import { Button } from "@luxkontor/ui";

// The negative margin keeps a section's heading at one height, with and without this touch target beside it.
const BUTTON_STYLE = { marginVertical: -4, marginRight: -8 };

/** label is the name for screen readers. */
export function ShowAllButton({ label, onPress }: { label: string; onPress: () => void }) {
  const { t } = useTranslation();
  return <Button variant="link" label={t("common.all")} aria-label={label} onPress={onPress} style={BUTTON_STYLE} />;
}

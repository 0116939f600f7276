import { useTranslation } from "@luxkontor/i18n";
import { Button, Sheet, Text } from "@luxkontor/ui";
import { type ComponentProps, useState } from "react";

/** A Sheet that, while isDirty, asks before it closes and discards what the user has entered. */
export function DiscardGuardSheet({ isDirty, onClose, ...props }: ComponentProps<typeof Sheet> & { isDirty: boolean }) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const continueEditing = (): void => setIsConfirmingDiscard(false);

  if (isConfirmingDiscard) {
    return (
      <Sheet
        title={t("common.discardTitle")}
        onClose={continueEditing}
        footer={
          <>
            <Button variant="danger" label={t("common.discard")} onPress={onClose} />
            <Button variant="secondary" label={t("common.continueEditing")} onPress={continueEditing} />
          </>
        }
      >
        <Text color="text-muted">{t("common.discardMessage")}</Text>
      </Sheet>
    );
  }
  return <Sheet {...props} onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose} />;
}

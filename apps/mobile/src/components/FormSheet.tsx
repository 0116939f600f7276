import { useTranslation } from "@luxkontor/i18n";
import { Button, Notice, Sheet, Text } from "@luxkontor/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type PropsWithChildren, useState } from "react";

import { getErrorMessageKey } from "../runtime/errorMessages";

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  isSaving: boolean;
  /** The error of the last attempt to save. */
  error: Error | null;
  onSave: () => void;
  onClose: () => void;
}

/** A sheet for the fields of a form. It asks before it discards what the user has entered. */
export function FormSheet(props: PropsWithChildren<FormSheetProps>) {
  const { title, isDirty, isSaving, error, onSave, onClose, children } = props;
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
  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <>
          {error && <Notice tone="danger" icon={CircleAlert} message={t(getErrorMessageKey(error))} />}
          <Button label={t("common.save")} isLoading={isSaving} onPress={onSave} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}

import { useTranslation } from "@luxkontor/i18n";
import { Button, Notice } from "@luxkontor/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { PropsWithChildren } from "react";

import { getErrorMessageKey } from "../runtime/errorMessages";
import { DiscardGuardSheet } from "./DiscardGuardSheet";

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
  return (
    <DiscardGuardSheet
      title={title}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="danger" icon={CircleAlert} message={t(getErrorMessageKey(error))} />}
          <Button label={t("common.save")} isLoading={isSaving} onPress={onSave} />
        </>
      }
    >
      {children}
    </DiscardGuardSheet>
  );
}

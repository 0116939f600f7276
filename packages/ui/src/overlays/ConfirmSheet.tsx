import { useTranslation } from "@luxkontor/i18n";
import type { PropsWithChildren } from "react";

import { Button } from "../primitives/Button";
import { Text } from "../primitives/Text";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isLoading?: boolean;
}

/** Asks before a destructive action. */
export function ConfirmSheet(props: PropsWithChildren<ConfirmSheetProps>) {
  const { title, message, confirmLabel, onConfirm, onClose, isLoading, children } = props;
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button variant="danger" label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
          <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
        </>
      }
    >
      <Text color="text-muted">{message}</Text>
      {children}
    </Sheet>
  );
}

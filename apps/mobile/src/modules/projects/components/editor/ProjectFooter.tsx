import { useTranslation } from "@luxkontor/i18n";
import { Button, XStack } from "@luxkontor/ui";

import { moveProjectToCart } from "../../data/moveProjectToCart";
import { MoveToCartButton } from "../MoveToCartButton";

export function ProjectFooter({ projectId, onExport }: { projectId: string; onExport: () => void }) {
  const { t } = useTranslation();
  return (
    <XStack flexWrap="wrap" alignItems="stretch" gap={8}>
      <Button isCompact variant="secondary" label={t("quote.title")} onPress={onExport} style={{ flexGrow: 1 }} />
      <MoveToCartButton
        moveItems={(context) => moveProjectToCart(context, projectId)}
        style={{ flexGrow: 4, flexBasis: 190 }}
      />
    </XStack>
  );
}

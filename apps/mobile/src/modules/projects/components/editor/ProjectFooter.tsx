import { useTranslation } from "@luxkontor/i18n";
import { Button, useShowToast, XStack } from "@luxkontor/ui";
import { useState } from "react";

import { useOpenTab } from "../../../../navigation/useAppNavigation";
import { useDataMutation } from "../../../../runtime/useDataMutation";
import { useServices } from "../../../../runtime/useRuntime";
import type { CartAddition } from "../../../cart/data/cartEdits";
import { moveProjectToCart } from "../../data/moveProjectToCart";
import { CartResultSheet } from "../sheets/CartResultSheet";

export function ProjectFooter({ projectId, onExport }: { projectId: string; onExport: () => void }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const openTab = useOpenTab();
  const [partialAddition, setPartialAddition] = useState<CartAddition>();
  const move = useDataMutation(moveProjectToCart, {
    onSuccess(addition) {
      const { added, capped, unavailable, overLimit } = addition;
      haptics.playFeedback(added.length > 0 ? "success" : "error");
      if (capped.length + unavailable.length + overLimit.length > 0) return setPartialAddition(addition);
      showToast({
        message: t("cart.linesAdded", { count: added.length }),
        action: { label: t("cart.view"), onPress: () => openTab("Cart") },
      });
    },
  });
  return (
    <XStack flexWrap="wrap" alignItems="stretch" gap={8}>
      <Button variant="secondary" label={t("quote.title")} onPress={onExport} style={{ flexGrow: 1 }} />
      <Button
        label={t("projects.moveToCart")}
        disabled={move.isPending}
        onPress={() => move.mutate(projectId)}
        style={{ flexGrow: 4, flexBasis: 160 }}
      />
      {partialAddition && <CartResultSheet addition={partialAddition} onClose={() => setPartialAddition(undefined)} />}
    </XStack>
  );
}

import { useTranslation } from "@luxkontor/i18n";
import { Button, Icon, IconButton, type IconSource, Text, XStack } from "@luxkontor/ui";
import ProjectIcon from "lucide-react-native/icons/folder-plus";
import Package from "lucide-react-native/icons/package";
import { useEffect, useState } from "react";

import type { ProjectTarget } from "../../../../navigation/routes";
import { addToCart } from "../../../cart/data/cartEdits";
import type { CartLine } from "../../../cart/data/cartLines";
import { useAdditionReport } from "../../../cart/hooks/useAdditionReport";
import { useCartAddition } from "../../../cart/hooks/useCartAddition";
import { QuantityStepper } from "../../../pricing/components/QuantityStepper";
import { MAX_QUANTITY } from "../../../pricing/lib/limits";
import { AddToProjectSheet } from "../../../projects/components/AddToProjectSheet";
import { addProjectItems } from "../../../projects/data/addProjectItems";
import { useProject } from "../../../projects/hooks/useProjects";
import { useAddToTarget } from "../../hooks/useAddToTarget";

/** On a narrow screen, the primary button wraps into a row of its own. */
const PRIMARY_BUTTON_STYLE = { flexGrow: 1, maxWidth: "100%" } as const;

interface ProductActionsProps {
  variantId: string;
  /** The quantity of a scanned carton. */
  cartonQuantity?: number;
  target?: ProjectTarget;
}

function ActionHint({ icon, text }: { icon: IconSource; text: string }) {
  return (
    <XStack gap={6}>
      <Icon icon={icon} color="text-muted" size={16} />
      <Text variant="caption" flex={1} numberOfLines={2}>
        {text}
      </Text>
    </XStack>
  );
}

function TargetHint({ projectId, room }: ProjectTarget) {
  const projectName = useProject(projectId).data?.content.name;
  return <ActionHint icon={ProjectIcon} text={[projectName, room].filter(Boolean).join(" · ")} />;
}

function TargetButton({ target, line }: { target: ProjectTarget; line: CartLine }) {
  const { t } = useTranslation();
  const addition = useAddToTarget();
  return (
    <Button
      label={t("catalog.addToProject")}
      isLoading={addition.isPending || addition.isSuccess}
      onPress={() => addition.mutate({ ...target, lines: [line] })}
      style={PRIMARY_BUTTON_STYLE}
    />
  );
}

function ProjectAndCartButtons({ line }: { line: CartLine }) {
  const { t } = useTranslation();
  const addition = useCartAddition(addToCart, useAdditionReport().showAdditionToast);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <IconButton
        variant="square"
        icon={ProjectIcon}
        label={t("projects.addToProject")}
        onPress={() => setIsSheetOpen(true)}
      />
      <Button
        isCompact
        label={t("catalog.addToCart")}
        onPress={() => addition.mutate([line])}
        style={PRIMARY_BUTTON_STYLE}
      />
      {isSheetOpen && (
        <AddToProjectSheet lines={[line]} saveAddition={addProjectItems} onAdded={closeSheet} onClose={closeSheet} />
      )}
    </>
  );
}

export function ProductActions({ variantId, cartonQuantity, target }: ProductActionsProps) {
  const { t } = useTranslation();
  const [quantity, setQuantity] = useState(1);
  const line = { variantId, quantity };

  useEffect(() => {
    if (cartonQuantity !== undefined) setQuantity(Math.min(cartonQuantity, MAX_QUANTITY));
  }, [cartonQuantity]);

  return (
    <>
      {target && <TargetHint {...target} />}
      {cartonQuantity !== undefined && (
        <ActionHint icon={Package} text={t("catalog.cartonQuantity", { quantity: cartonQuantity })} />
      )}
      <XStack flexWrap="wrap" justifyContent="space-between" gap={8}>
        <QuantityStepper value={quantity} onChange={setQuantity} />
        {target ? <TargetButton target={target} line={line} /> : <ProjectAndCartButtons line={line} />}
      </XStack>
    </>
  );
}

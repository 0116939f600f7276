import { useTranslation } from "@luxkontor/i18n";
import { ListCard, ListRow, Sheet, useShowToast } from "@luxkontor/ui";
import DoorOpen from "lucide-react-native/icons/door-open";
import Pencil from "lucide-react-native/icons/pencil";
import SwatchBook from "lucide-react-native/icons/swatch-book";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";

import { useDataMutation } from "../../../../runtime/useDataMutation";
import { VariantPickerSheet } from "../../../products/components/VariantPickerSheet";
import { getLocalizedName } from "../../../products/lib/variantTexts";
import { removeItem, restoreItem, setItemVariant } from "../../data/itemEdits";
import type { ItemView } from "../../data/readProjectView";
import type { Project } from "../../lib/project";
import { MoveItemsSheet } from "./MoveItemsSheet";

interface ItemMenuSheetProps {
  project: Project;
  item: ItemView;
  onClose: () => void;
}

export function ItemMenuSheet({ project, item, onClose }: ItemMenuSheetProps) {
  const { t, language } = useTranslation();
  const showToast = useShowToast();
  const [step, setStep] = useState<"menu" | "changeVariant" | "moveToRoom" | "renameRoom">("menu");
  const [previousItems] = useState(project.content.items);
  const itemKey = { projectId: project.id, itemId: item.id };
  const variantChange = useDataMutation(setItemVariant, { onSuccess: onClose });
  const restoration = useDataMutation(restoreItem);
  const removal = useDataMutation(removeItem, {
    onSuccess() {
      onClose();
      showToast({
        message: t("projects.event_item_removed"),
        action: { label: t("common.undo"), onPress: () => restoration.mutate({ ...itemKey, previousItems }) },
      });
    },
  });

  if (step === "changeVariant") {
    return (
      <VariantPickerSheet
        variantId={item.variantId}
        onSelect={(variant) => variantChange.mutate({ ...itemKey, variant })}
        onClose={onClose}
      />
    );
  }
  if (step !== "menu") {
    const items = step === "moveToRoom" ? [item] : project.content.items.filter(({ room }) => room === item.room);
    return <MoveItemsSheet title={t(`projects.${step}`)} project={project} items={items} onClose={onClose} />;
  }
  return (
    <Sheet
      title={item.variant ? getLocalizedName(item.variant, language) : t("projects.unknownArticle")}
      onClose={onClose}
    >
      <ListCard>
        {item.variant?.hasAlternatives && (
          <ListRow
            icon={SwatchBook}
            title={t("projects.changeVariant")}
            description={item.variant.articleNo}
            onPress={() => setStep("changeVariant")}
          />
        )}
        <ListRow icon={DoorOpen} title={t("projects.moveToRoom")} onPress={() => setStep("moveToRoom")} />
        {item.room !== null && (
          <ListRow
            icon={Pencil}
            title={t("projects.renameRoom")}
            description={item.room}
            onPress={() => setStep("renameRoom")}
          />
        )}
        <ListRow
          icon={Trash2}
          color="danger"
          title={t("projects.removeItem")}
          trailing={null}
          onPress={() => removal.mutate(itemKey)}
        />
      </ListCard>
    </Sheet>
  );
}

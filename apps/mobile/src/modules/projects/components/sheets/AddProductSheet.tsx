import { useTranslation } from "@luxkontor/i18n";
import { ListCard, ListRow, Notice, Sheet } from "@luxkontor/ui";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";

import { useAppNavigation } from "../../../../navigation/useAppNavigation";
import { MAX_LINE_COUNT } from "../../../pricing/lib/limits";
import type { Project } from "../../lib/project";
import { resolveRoom } from "../../lib/projectItems";
import { RoomField } from "../RoomField";

interface AddProductSheetProps {
  project: Project;
  initialRoom: string;
  onClose: () => void;
}

/** Asks for the room, then opens the search or the scanner, which return to the project. */
export function AddProductSheet({ project, initialRoom, onClose }: AddProductSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [room, setRoom] = useState(initialRoom);
  const { items } = project.content;

  function openScreen(name: "ProductSearch" | "ProjectScan"): void {
    onClose();
    navigation.navigate(name, { projectId: project.id, room: resolveRoom(items, room) });
  }

  return (
    <Sheet title={t("projects.addProduct")} onClose={onClose}>
      {items.length >= MAX_LINE_COUNT && <Notice tone="warning" message={t("errors.project_item_limit")} />}
      <RoomField items={items} value={room} onChange={setRoom} />
      <ListCard>
        <ListRow icon={Search} title={t("projects.searchCatalog")} onPress={() => openScreen("ProductSearch")} />
        <ListRow icon={ScanBarcode} title={t("projects.scanLabels")} onPress={() => openScreen("ProjectScan")} />
      </ListCard>
    </Sheet>
  );
}

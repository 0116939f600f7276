import { useTranslation } from "@luxkontor/i18n";
import { Button, EmptyState, IconButton, Notice, ScrollContent, Text, YStack } from "@luxkontor/ui";
import LampCeiling from "lucide-react-native/icons/lamp-ceiling";
import Plus from "lucide-react-native/icons/plus";
import Tag from "lucide-react-native/icons/tag";
import { type ReactNode, useState } from "react";

import { useDataMutation } from "../../../../runtime/useDataMutation";
import { usePullToRefresh } from "../../../../runtime/usePullToRefresh";
import { useCurrentUser } from "../../../auth/hooks/useCurrentUser";
import { TotalsCard } from "../../../pricing/components/TotalsCard";
import { calculateTotals, getVatRate } from "../../../pricing/lib/priceRules";
import { updateProjectPrices } from "../../data/itemEdits";
import type { ItemView, ProjectView } from "../../data/readProjectView";
import { calculateLineCents } from "../../lib/project";
import { formatLoad, sumLoadWatts } from "../../lib/roomGroups";
import { NoticeAction } from "../NoticeAction";
import { RoomList } from "../RoomList";
import { AddProductSheet } from "../sheets/AddProductSheet";
import { ItemMenuSheet } from "../sheets/ItemMenuSheet";
import { ItemRow } from "./ItemRow";

function PriceNotice({ project }: { project: ProjectView }) {
  const { t } = useTranslation();
  const priceUpdate = useDataMutation(updateProjectPrices);
  if (project.changedPriceCount === 0) return null;
  return (
    <Notice tone="accent" icon={Tag} message={t("projects.pricesChanged", { count: project.changedPriceCount })}>
      <NoticeAction label={t("projects.updatePrices")} onPress={() => priceUpdate.mutate(project.id)} />
    </Notice>
  );
}

/** notice scrolls with the items. */
export function ItemsTab({ project, notice }: { project: ProjectView; notice: ReactNode }) {
  const translator = useTranslation();
  const { t } = translator;
  const user = useCurrentUser();
  const refreshProps = usePullToRefresh(["projects", "catalog", "prices"]);
  const [targetRoom, setTargetRoom] = useState<string>();
  const [menuItem, setMenuItem] = useState<ItemView>();
  const { items } = project.content;
  const loadWatts = sumLoadWatts(project.rooms);

  const emptyState = (
    <ScrollContent>
      {notice}
      <EmptyState icon={LampCeiling} title={t("projects.noItemsTitle")} message={t("projects.noItemsMessage")}>
        <Button icon={Plus} label={t("projects.addProduct")} onPress={() => setTargetRoom("")} />
      </EmptyState>
    </ScrollContent>
  );
  const list = (
    <RoomList
      {...refreshProps}
      rooms={project.rooms}
      showsPrices
      renderItem={(item) => <ItemRow projectId={project.id} item={item} onOpenMenu={() => setMenuItem(item)} />}
      renderRoomAction={({ room }) => (
        <IconButton
          icon={Plus}
          color="accent-text"
          label={t("projects.addToRoom", { room: room ?? t("projects.noRoom") })}
          onPress={() => setTargetRoom(room ?? "")}
        />
      )}
      ListHeaderComponent={
        <YStack gap={8}>
          {notice}
          <PriceNotice project={project} />
        </YStack>
      }
      ListFooterComponent={
        <YStack>
          <Button
            variant="link"
            icon={Plus}
            label={t("projects.addProduct")}
            onPress={() => setTargetRoom("")}
            style={{ alignSelf: "flex-start" }}
          />
          <TotalsCard totals={calculateTotals(items.map(calculateLineCents), getVatRate(user))} />
          {loadWatts > 0 && (
            <Text variant="caption" textAlign="center" marginTop={12}>
              {t("quote.totalLoad", { load: formatLoad(loadWatts, translator) })}
            </Text>
          )}
        </YStack>
      }
    />
  );
  return (
    <>
      {items.length === 0 ? emptyState : list}
      {targetRoom !== undefined && (
        <AddProductSheet project={project} initialRoom={targetRoom} onClose={() => setTargetRoom(undefined)} />
      )}
      {menuItem && <ItemMenuSheet project={project} item={menuItem} onClose={() => setMenuItem(undefined)} />}
    </>
  );
}

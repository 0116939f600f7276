import { isMessageKey, useTranslation } from "@luxkontor/i18n";
import { Icon, type IconSource, Text, XStack, YStack } from "@luxkontor/ui";
import FileText from "lucide-react-native/icons/file-text";
import Flag from "lucide-react-native/icons/flag";
import Link from "lucide-react-native/icons/link";
import Minus from "lucide-react-native/icons/minus";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import ShoppingCart from "lucide-react-native/icons/shopping-cart";
import Sparkle from "lucide-react-native/icons/sparkle";
import Tag from "lucide-react-native/icons/tag";
import { useState } from "react";

import { CardList } from "../../../../components/CardList";
import { QueryFallback } from "../../../../components/QueryFallback";
import type { VariantsById } from "../../data/lineVariants";
import { useProjectHistory } from "../../hooks/useProjectHistory";
import { describeChange, describeChangedItem } from "../../lib/changeTexts";
import type { HistoryEntry } from "../../lib/historyEntries";

const PAGE_SIZE = 200;

const EVENT_ICONS: Partial<Record<HistoryEntry["type"], IconSource>> = {
  created: Sparkle,
  status_changed: Flag,
  item_added: Plus,
  item_removed: Minus,
  prices_updated: Tag,
  shared: Link,
  exported: FileText,
  moved_to_cart: ShoppingCart,
};

function HistoryRow({ entry, variants }: { entry: HistoryEntry; variants: VariantsById }) {
  const translator = useTranslation();
  const { change, type } = entry;
  const typeKey = `projects.event_${type}`;
  const typeName = translator.t(isMessageKey(typeKey) ? typeKey : "projects.event_details_changed");
  const subject = change ? describeChangedItem(change, variants, translator) : entry.detail;
  return (
    <XStack alignItems="flex-start" gap={12} paddingHorizontal={14} paddingVertical={12}>
      <YStack padding={8} borderRadius="pill" backgroundColor="surface-muted">
        <Icon icon={EVENT_ICONS[type] ?? Pencil} size={16} />
      </YStack>
      <YStack flex={1}>
        <Text variant="strong">{change ? describeChange(change, variants, translator) : typeName}</Text>
        {subject !== "" && (
          <Text variant="caption" color="text">
            {subject}
          </Text>
        )}
        <Text variant="caption">{translator.formatDayAndTime(entry.at)}</Text>
      </YStack>
    </XStack>
  );
}

export function HistoryTab({ projectId }: { projectId: string }) {
  const [eventLimit, setEventLimit] = useState(PAGE_SIZE);
  const historyQuery = useProjectHistory(projectId, eventLimit);

  if (!historyQuery.data) return <QueryFallback query={historyQuery} />;
  const { entries, variants, hasOlderEvents } = historyQuery.data;
  return (
    <CardList
      tabIndex={0}
      items={entries}
      keyExtractor={(entry) => entry.id}
      renderRow={(entry) => <HistoryRow entry={entry} variants={variants} />}
      onEndReached={hasOlderEvents ? () => setEventLimit(eventLimit + PAGE_SIZE) : null}
    />
  );
}

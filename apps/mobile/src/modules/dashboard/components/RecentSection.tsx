import { Card, ListCard, ListSkeleton, Section } from "@luxkontor/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { ErrorState } from "../../../components/ErrorState";
import { ShowAllButton } from "./ShowAllButton";

export const RECENT_ITEM_COUNT = 3;

interface RecentItemsProps<Item> {
  /** Returns the items newest first. */
  query: UseQueryResult<Item[]>;
  /** The row needs a key. */
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

interface RecentSectionProps<Item> extends RecentItemsProps<Item> {
  title: string;
  showAllLabel: string;
  onShowAll: () => void;
}

function RecentItems<Item>({ query, renderRow, emptyState }: RecentItemsProps<Item>) {
  if (query.isPending) return <ListSkeleton rowCount={2} />;
  if (query.isError) {
    return (
      <Card>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </Card>
    );
  }
  if (query.data.length === 0) return emptyState;
  return <ListCard>{query.data.map(renderRow)}</ListCard>;
}

export function RecentSection<Item>({ title, showAllLabel, onShowAll, ...itemsProps }: RecentSectionProps<Item>) {
  const hasItems = Boolean(itemsProps.query.data?.length);
  return (
    <Section title={title} trailing={hasItems && <ShowAllButton label={showAllLabel} onPress={onShowAll} />}>
      <RecentItems {...itemsProps} />
    </Section>
  );
}

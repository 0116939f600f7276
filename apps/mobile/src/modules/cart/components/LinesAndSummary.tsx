import { Screen, ScrollContent, useIsTablet, XStack, YStack } from "@luxkontor/ui";
import type { ComponentProps, ReactNode } from "react";

import { CardList } from "../../../components/CardList";
import { usePullToRefresh } from "../../../runtime/usePullToRefresh";

const MAX_SUMMARY_WIDTH = 440;

interface LinesAndSummaryProps<Line> extends Omit<ComponentProps<typeof Screen>, "children"> {
  lines: Line[];
  renderLine: (line: Line) => ReactNode;
  /** Shown above the lines. */
  header: ReactNode;
  summary: ReactNode;
}

/** The layout of cart and checkout. The summary and the footer follow the lines on a phone and flank them on a tablet. */
export function LinesAndSummary<Line extends { variantId: string }>(props: LinesAndSummaryProps<Line>) {
  const { lines, renderLine, header, summary, footer, ...screenProps } = props;
  const isTablet = useIsTablet();
  const refreshProps = usePullToRefresh(["cart", "catalog", "prices", "addresses"]);
  return (
    <XStack flex={1} alignItems="stretch">
      <Screen {...screenProps} footer={isTablet ? null : footer}>
        <CardList
          {...refreshProps}
          style={{ marginTop: 8 }}
          items={lines}
          keyExtractor={(line) => line.variantId}
          renderRow={renderLine}
          ListHeaderComponent={<YStack>{header}</YStack>}
          ListFooterComponent={
            isTablet ? null : (
              <YStack gap={12} paddingTop={12}>
                {summary}
              </YStack>
            )
          }
        />
      </Screen>
      {isTablet && (
        <YStack width="44%" maxWidth={MAX_SUMMARY_WIDTH} borderLeftWidth={1} borderColor="border">
          <Screen footer={footer}>
            <ScrollContent contentContainerStyle={{ gap: 12 }}>{summary}</ScrollContent>
          </Screen>
        </YStack>
      )}
    </XStack>
  );
}

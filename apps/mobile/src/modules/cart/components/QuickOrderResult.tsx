import { type Translator, useTranslation } from "@luxkontor/i18n";
import { Button, Icon, Notice, Screen, Text, XStack, YStack } from "@luxkontor/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";

import { CardList } from "../../../components/CardList";
import { MAX_QUANTITY } from "../../pricing/lib/limits";
import { VariantSummary } from "../../products/components/VariantSummary";
import type { QuickOrderLine, QuickOrderProblem, QuickOrderReview } from "../data/quickOrder";
import { CenteredColumn } from "./CenteredColumn";

interface QuickOrderResultProps {
  review: QuickOrderReview;
  isAdding: boolean;
  onAdd: () => void;
  onEdit: () => void;
}

function describeSource({ row, count, match }: QuickOrderLine["sources"][number], { t }: Translator): string {
  const { lineNumber } = row;
  if (match.quantity > 1) return t("cart.sourceCartons", { lineNumber, count: count ?? 1, size: match.quantity });
  return t(count === null ? "cart.sourceWithoutQuantity" : "cart.sourceLine", { lineNumber });
}

function MatchRow({ line: { variant, quantity, sources } }: { line: QuickOrderLine }) {
  const translator = useTranslation();
  const { formatMoney, formatNumber } = translator;
  return (
    <YStack gap={6} paddingHorizontal={14} paddingVertical={12}>
      <VariantSummary
        variant={variant}
        trailing={<Text variant="heading" maxFontSizeMultiplier={1.2}>{`${formatNumber(quantity)} ×`}</Text>}
      />
      <XStack alignItems="flex-start" gap={12}>
        <Text variant="caption" flex={1}>
          {sources.map((source) => describeSource(source, translator)).join(" + ")}
        </Text>
        <Text variant="caption">{formatMoney(variant.price.unitCents * quantity)}</Text>
      </XStack>
    </YStack>
  );
}

function ProblemRow({ problem: { row, cause } }: { problem: QuickOrderProblem }) {
  const { t } = useTranslation();
  return (
    <XStack alignItems="flex-start" gap={12} paddingHorizontal={14} paddingVertical={12}>
      <Icon icon={CircleAlert} color="danger" size={20} />
      <YStack flex={1} gap={2}>
        <Text fontFamily="mono" numberOfLines={2}>
          {row.cells.filter(Boolean).join(" · ")}
        </Text>
        <Text variant="caption" color="danger">
          {t(`cart.problem_${cause}`, { limit: MAX_QUANTITY })}
        </Text>
        <Text variant="caption">{t("cart.sourceLine", { lineNumber: row.lineNumber })}</Text>
      </YStack>
    </XStack>
  );
}

export function QuickOrderResult({ review: { lines, problems }, isAdding, onAdd, onEdit }: QuickOrderResultProps) {
  const { t } = useTranslation();
  const hasLines = lines.length > 0;
  const matchSummary = t("cart.matchCount", { count: lines.length });
  return (
    <Screen
      footer={
        <XStack gap={8} alignItems="stretch">
          <Button
            variant={hasLines ? "secondary" : "primary"}
            label={t("cart.editList")}
            onPress={onEdit}
            style={{ flexGrow: hasLines ? 0 : 1 }}
          />
          {hasLines && (
            <Button
              label={t("cart.addMatches", { count: lines.length })}
              isLoading={isAdding}
              onPress={onAdd}
              style={{ flex: 1 }}
            />
          )}
        </XStack>
      }
    >
      <CenteredColumn>
        <CardList<QuickOrderProblem | QuickOrderLine>
          items={[...problems, ...lines]}
          keyExtractor={(item) => ("cause" in item ? String(item.row.lineNumber) : item.variantId)}
          getItemType={(item) => ("cause" in item ? "problem" : "match")}
          renderRow={(item) => ("cause" in item ? <ProblemRow problem={item} /> : <MatchRow line={item} />)}
          tabIndex={0}
          ListHeaderComponent={
            <YStack paddingTop={8} paddingBottom={12}>
              {problems.length > 0 ? (
                <Notice
                  tone="warning"
                  icon={CircleAlert}
                  title={matchSummary}
                  message={t("cart.problemCount", { count: problems.length })}
                />
              ) : (
                <Notice tone={hasLines ? "success" : "neutral"} icon={CircleCheck} message={matchSummary} />
              )}
            </YStack>
          }
        />
      </CenteredColumn>
    </Screen>
  );
}

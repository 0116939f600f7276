import { type Translator, useTranslation } from "@luxkontor/i18n";
import { Button, Card, Notice, Screen, Text, XStack, YStack } from "@luxkontor/ui";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { CardList } from "../../../components/CardList";
import { CenteredColumn } from "../../cart/components/CenteredColumn";
import type { DraftLine, OrderDraft } from "../../cart/data/checkoutAttempt";
import { parseMoney } from "../../pricing/lib/money";
import { type LineChange, listLineChanges } from "../lib/orderDraft";

interface DraftChangesProps {
  oldDraft: OrderDraft;
  newDraft: OrderDraft;
  onAccept: () => void;
  onCancel: () => void;
}

function describeLine(line: DraftLine | null, { t, formatMoney, formatNumber }: Translator): string {
  return line ? `${formatNumber(line.quantity)} × ${formatMoney(parseMoney(line.unitNet))}` : t("checkout.notInCart");
}

function Comparison({ oldText, newText }: { oldText: string; newText: string }) {
  const { t } = useTranslation();
  return (
    <XStack flexWrap="wrap" alignItems="flex-start" gap={12} marginTop={8}>
      <YStack flexGrow={1} minWidth="45%" maxWidth="100%">
        <Text variant="caption">{t("checkout.before")}</Text>
        <Text color="text-muted">{oldText}</Text>
      </YStack>
      <YStack flexGrow={1} minWidth="45%" maxWidth="100%">
        <Text variant="caption">{t("checkout.now")}</Text>
        <Text variant="strong">{newText}</Text>
      </YStack>
    </XStack>
  );
}

function ChangeRow({ change: { name, articleNo, oldLine, newLine } }: { change: LineChange }) {
  const translator = useTranslation();
  return (
    <YStack paddingHorizontal={14} paddingVertical={12}>
      <Text variant="strong">{name}</Text>
      <Text variant="code">{articleNo}</Text>
      <Comparison oldText={describeLine(oldLine, translator)} newText={describeLine(newLine, translator)} />
    </YStack>
  );
}

/** Replaces the order form until the user has accepted what changed since they opened it. */
export function DraftChanges({ oldDraft, newDraft, onAccept, onCancel }: DraftChangesProps) {
  const { t, formatMoney } = useTranslation();
  const newGross = formatMoney(newDraft.totals.grossCents);
  return (
    <Screen
      footer={
        // A tap that was aimed at the order button hits the lower button, so it cannot accept an unread change.
        <>
          <Button label={t("checkout.acceptChanges", { gross: newGross })} onPress={onAccept} />
          <Button variant="secondary" label={t("checkout.backToCart")} onPress={onCancel} />
        </>
      }
    >
      <CenteredColumn>
        <CardList
          items={listLineChanges(oldDraft, newDraft)}
          keyExtractor={(change) => change.articleNo}
          renderRow={(change) => <ChangeRow change={change} />}
          tabIndex={0}
          ListHeaderComponent={
            <YStack gap={12} paddingTop={8} paddingBottom={12}>
              <Notice
                tone="warning"
                icon={TriangleAlert}
                title={t("checkout.changesTitle")}
                message={t("checkout.changesMessage")}
              />
              <Card>
                <Text variant="strong">{t("cart.grossTotal")}</Text>
                <Comparison oldText={formatMoney(oldDraft.totals.grossCents)} newText={newGross} />
              </Card>
            </YStack>
          }
        />
      </CenteredColumn>
    </Screen>
  );
}

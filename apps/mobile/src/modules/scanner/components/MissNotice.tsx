import { useTranslation } from "@luxkontor/i18n";
import { Card, Heading, Icon, IconButton, Text, XStack, YStack } from "@luxkontor/ui";
import Pencil from "lucide-react-native/icons/pencil";
import SearchX from "lucide-react-native/icons/search-x";

import type { ScanMiss } from "../data/resolveScan";
import { findCheckDigitError } from "../lib/gtin";
import { formatScanText } from "../lib/scanText";

export function MissNotice({ miss, onEdit }: { miss: ScanMiss; onEdit: (text: string) => void }) {
  const { t } = useTranslation();
  const code = formatScanText(miss.text);
  const checkDigitError = findCheckDigitError(code);
  const catalogMessage = t(miss.isPending ? "scanner.pendingMessage" : "scanner.unknownMessage");
  return (
    <Card gap={10}>
      <XStack gap={12}>
        <YStack padding={11} borderRadius="control" backgroundColor="warning-surface">
          <Icon icon={SearchX} color="warning" />
        </YStack>
        <Heading flex={1}>{t("scanner.notFound")}</Heading>
      </XStack>
      {code !== "" && (
        <XStack paddingLeft={12} borderRadius="control" backgroundColor="surface-muted">
          <Text variant="code" flex={1} minWidth={0} paddingVertical={8} fontSize={15} lineHeight="20px" color="text">
            {code}
          </Text>
          <IconButton icon={Pencil} color="text-muted" label={t("scanner.editCode")} onPress={() => onEdit(code)} />
        </XStack>
      )}
      <Text color="text-muted" fontSize={14} lineHeight="20px">
        {checkDigitError ? t("scanner.wrongCheckDigit", checkDigitError) : catalogMessage}
      </Text>
    </Card>
  );
}

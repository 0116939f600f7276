import { LANGUAGES, useTranslation } from "@luxkontor/i18n";
import {
  Button,
  ListCard,
  Notice,
  RadioRow,
  SegmentedControl,
  Sheet,
  Text,
  TextField,
  XStack,
  YStack,
} from "@luxkontor/ui";
import Share from "lucide-react-native/icons/share";
import { type PropsWithChildren, useState } from "react";

import { useDataMutation } from "../../../../runtime/useDataMutation";
import { useTrackEvent } from "../../../analytics/hooks/useTrackEvent";
import { exportQuote, type QuoteOptions } from "../../data/exportQuote";
import { saveQuoteDefaults } from "../../data/quoteDefaults";
import { useQuoteDefaults } from "../../hooks/useQuoteDefaults";
import type { Project } from "../../lib/project";

const FORMATS = ["pdf", "csv"] as const;
const PRICE_SOURCES = ["project", "list"] as const;
const MAX_SENDER_LENGTH = 300;

function OptionGroup({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <YStack flexGrow={1} gap={6} maxWidth="100%" role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      {children}
    </YStack>
  );
}

export function ExportSheet({ project, onClose }: { project: Project; onClose: () => void }) {
  const { t, language } = useTranslation();
  const trackEvent = useTrackEvent();
  const defaultsQuery = useQuoteDefaults();
  const [choices, setChoices] = useState<Partial<QuoteOptions>>({});
  const defaultsChange = useDataMutation(saveQuoteDefaults);
  // The sheet stays open. iOS can report a result while its share sheet is shown, and a modal that is unmounted below
  // the share sheet remains on screen and blocks every touch.
  const exporting = useDataMutation(exportQuote, { onSuccess: () => trackEvent("quote_exported") });
  const defaults = defaultsQuery.data ?? { prices: "project", sender: "" };
  const options: QuoteOptions = { format: "pdf", language, ...defaults, ...choices };
  const chooseOptions = (newChoices: Partial<QuoteOptions>): void => setChoices({ ...choices, ...newChoices });
  const isEmpty = project.content.items.length === 0;

  function closeSheet(): void {
    if (options.sender !== defaults.sender) defaultsChange.mutate(options);
    onClose();
  }

  const exportButton = (
    <Button
      icon={Share}
      label={t("quote.createFile", { format: options.format.toUpperCase() })}
      disabled={isEmpty || defaultsQuery.isPending}
      isLoading={exporting.isPending}
      onPress={() => exporting.mutate({ projectId: project.id, ...options })}
    />
  );
  return (
    <Sheet title={t("quote.export")} onClose={closeSheet} footer={exportButton}>
      {isEmpty && <Notice message={t("quote.noItems")} />}
      <XStack flexWrap="wrap" gap={12}>
        <OptionGroup label={t("quote.format")}>
          <SegmentedControl
            options={FORMATS.map((value) => ({ value, label: value.toUpperCase() }))}
            value={options.format}
            onChange={(format) => chooseOptions({ format })}
          />
        </OptionGroup>
        <OptionGroup label={t("quote.language")}>
          <SegmentedControl
            options={LANGUAGES.map((value) => ({ value, label: t(`quote.language_${value}`) }))}
            value={options.language}
            onChange={(language) => chooseOptions({ language })}
          />
        </OptionGroup>
      </XStack>
      <OptionGroup label={t("quote.prices")}>
        <ListCard>
          {PRICE_SOURCES.map((prices) => (
            <RadioRow
              key={prices}
              title={t(`quote.prices_${prices}`)}
              description={t(`quote.pricesHint_${prices}`)}
              isChecked={options.prices === prices}
              onPress={() => chooseOptions({ prices })}
            />
          ))}
        </ListCard>
      </OptionGroup>
      {options.format === "pdf" && (
        <TextField
          multiline
          label={t("quote.sender")}
          placeholder={t("quote.senderPlaceholder")}
          hint={t("quote.senderHint")}
          value={options.sender}
          onChangeText={(sender) => chooseOptions({ sender })}
          maxLength={MAX_SENDER_LENGTH}
        />
      )}
    </Sheet>
  );
}

import { useTranslation } from "@luxkontor/i18n";
import { FONT_FAMILIES, IconButton, TextField, YStack } from "@luxkontor/ui";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useState } from "react";

import { useCodeSuggestions } from "../hooks/useScanData";
import type { ScanFlow } from "../hooks/useScanFlow";
import { findCheckDigitError } from "../lib/gtin";
import { MissNotice } from "./MissNotice";
import { SyncIndicator } from "./ScanNotices";
import { SuggestionList } from "./SuggestionList";

/** A shorter number may be the start of an EAN-13, so its check digit is reported only after it is submitted. */
const EAN_13_LENGTH = 13;

export function ManualEntry({ flow, autoFocus }: { flow: ScanFlow; autoFocus?: boolean }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const suggestions = useCodeSuggestions(text);
  const isCompleteNumber = suggestions.length === 0 && text.replace(/\D/g, "").length >= EAN_13_LENGTH;
  const checkDigitError = isCompleteNumber ? findCheckDigitError(text) : null;

  function submitCode(code: string): void {
    if (code.trim() === "") return;
    // A Bluetooth scanner types its next code into the same field. A miss offers the text for editing.
    setText("");
    flow.submitCode(code);
  }

  return (
    <YStack gap={12}>
      {flow.miss && text === "" && <MissNotice miss={flow.miss} onEdit={setText} />}
      <TextField
        label={t("scanner.codeLabel")}
        hint={t("scanner.codeHint")}
        error={checkDigitError ? t("scanner.wrongCheckDigit", checkDigitError) : undefined}
        value={text}
        onChangeText={setText}
        // The event holds the complete text even when a scanner types faster than the state updates.
        onSubmitEditing={(event) => submitCode(event.nativeEvent.text)}
        blurOnSubmit={false}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={{ fontFamily: FONT_FAMILIES.mono }}
        trailing={
          <IconButton
            icon={ArrowRight}
            color="accent-text"
            label={t("scanner.findProduct")}
            disabled={text.trim() === ""}
            onPress={() => submitCode(text)}
          />
        }
      />
      {flow.isSyncing && <SyncIndicator />}
      <SuggestionList suggestions={suggestions} onSelect={submitCode} />
    </YStack>
  );
}

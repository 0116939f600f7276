import { useTranslation } from "@luxkontor/i18n";
import { Button, FONT_FAMILIES, Screen, ScrollContent, Text, TextField } from "@luxkontor/ui";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { MAX_LINE_COUNT } from "../../pricing/lib/limits";
import { exceedsQuickOrderLimit, type QuickOrderReview, reviewQuickOrder } from "../data/quickOrder";

interface QuickOrderInputProps {
  text: string;
  onChangeText: (text: string) => void;
  onReviewed: (review: QuickOrderReview) => void;
}

export function QuickOrderInput({ text, onChangeText, onReviewed }: QuickOrderInputProps) {
  const { t, language } = useTranslation();
  const reviewText = useDataMutation((context) => reviewQuickOrder(context, text, language), {
    onSuccess: (review) => onReviewed(review),
  });
  const isTooLong = exceedsQuickOrderLimit(text);
  return (
    <Screen
      footer={
        <Button
          label={t("cart.checkList")}
          disabled={text.trim() === "" || isTooLong}
          isLoading={reviewText.isPending}
          onPress={reviewText.mutate}
        />
      }
    >
      <ScrollContent>
        <Text color="text-muted">{t("cart.quickOrderIntro")}</Text>
        <TextField
          label={t("cart.quickOrderLabel")}
          placeholder={t("cart.quickOrderPlaceholder")}
          hint={t("cart.quickOrderHint")}
          error={isTooLong ? t("cart.quickOrderTooLong", { limit: MAX_LINE_COUNT }) : undefined}
          multiline
          scrollEnabled
          autoCapitalize="characters"
          autoCorrect={false}
          spellCheck={false}
          value={text}
          onChangeText={onChangeText}
          style={{ height: 220, fontFamily: FONT_FAMILIES.mono }}
        />
      </ScrollContent>
    </Screen>
  );
}

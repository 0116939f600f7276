import { ListCard, Text, Touchable, YStack } from "@luxkontor/ui";

import { VariantSummary } from "../../products/components/VariantSummary";
import type { CodeSuggestion } from "../data/suggestCodes";

interface SuggestionListProps {
  suggestions: CodeSuggestion[];
  /** Receives the suggestion's GTIN or article number. */
  onSelect: (code: string) => void;
}

export function SuggestionList({ suggestions, onSelect }: SuggestionListProps) {
  if (suggestions.length === 0) return null;
  return (
    <ListCard>
      {suggestions.map(({ variant, gtin }) => (
        <Touchable key={variant.id} onPress={() => onSelect(gtin ?? variant.articleNo)}>
          <YStack paddingHorizontal={14} paddingVertical={10}>
            <VariantSummary variant={variant} thumbnailSize={48} />
            {gtin ? (
              <Text variant="code" color="accent-text" marginLeft={60}>
                {gtin}
              </Text>
            ) : null}
          </YStack>
        </Touchable>
      ))}
    </ListCard>
  );
}

import { useTranslation } from "@luxkontor/i18n";
import { Button } from "@luxkontor/ui";

import type { PricedVariant } from "../../products/data/pricedVariants";
import { useSuccessor } from "../../products/hooks/useSuccessor";
import { useReplaceVariant } from "../hooks/useReplaceVariant";

/** Offers to replace a discontinued line, provided that it has a successor that can be ordered. */
export function SuccessorButton({ variant }: { variant: PricedVariant }) {
  const { t } = useTranslation();
  const replaceVariant = useReplaceVariant();
  const successor = useSuccessor(variant);

  if (!successor) return null;
  return (
    <Button
      variant="secondary"
      label={t("cart.replaceWith", { articleNo: successor.articleNo })}
      onPress={() => replaceVariant({ oldVariantId: variant.id, newVariantId: successor.id })}
      style={{ marginTop: 10 }}
    />
  );
}

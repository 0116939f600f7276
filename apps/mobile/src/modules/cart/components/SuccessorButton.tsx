import { useTranslation } from "@luxkontor/i18n";
import { Button } from "@luxkontor/ui";

import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { findVariantByCode } from "../../products/data/findVariantByCode";
import { useReplaceVariant } from "../hooks/useReplaceVariant";

interface SuccessorButtonProps {
  variantId: string;
  successorArticleNo: string;
}

/** Offers to replace a discontinued line, provided that its successor can be ordered. */
export function SuccessorButton({ variantId, successorArticleNo }: SuccessorButtonProps) {
  const { t } = useTranslation();
  const replaceVariant = useReplaceVariant();
  const successor = useLocalQuery({
    key: ["cartSuccessor", successorArticleNo],
    topics: ["catalog"],
    readData: (context) => findVariantByCode(context, { kind: "articleNo", value: successorArticleNo }),
  }).data?.variant;

  if (!successor?.isActive) return null;
  return (
    <Button
      variant="secondary"
      label={t("cart.replaceWith", { articleNo: successor.articleNo })}
      onPress={() => replaceVariant({ oldVariantId: variantId, newVariantId: successor.id })}
      style={{ marginTop: 10 }}
    />
  );
}

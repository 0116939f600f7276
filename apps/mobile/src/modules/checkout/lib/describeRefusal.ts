import type { Schemas } from "@luxkontor/api-client";
import { isMessageKey, type Translator } from "@luxkontor/i18n";

import type { CheckoutRefusal } from "../../cart/data/checkoutAttempt";

export function describeRefusal({ code, details }: CheckoutRefusal, { t }: Translator): string {
  if (code === "article_unavailable") {
    const { articleNos } = details as Schemas["UnavailableArticles"];
    return t("checkout.refusal_article_unavailable", { articleNos: articleNos.join(", ") });
  }
  const key = `checkout.refusal_${code}`;
  return t(isMessageKey(key) ? key : "errors.unknown");
}

import { useTranslation } from "@luxkontor/i18n";
import { Button, Text } from "@luxkontor/ui";

import { useIsOnline } from "../../../runtime/useRuntime";
import type { PaymentLink } from "../data/payment";
import { useOpenPaymentPage } from "../hooks/usePayment";

export function PayButton(link: PaymentLink) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openPaymentPage = useOpenPaymentPage();
  return (
    <>
      {!isOnline && (
        <Text variant="caption" textAlign="center">
          {t("orders.paymentOffline")}
        </Text>
      )}
      <Button
        label={t("orders.resumePayment")}
        disabled={!isOnline}
        isLoading={openPaymentPage.isPending}
        onPress={() => openPaymentPage.mutate(link)}
      />
    </>
  );
}

import { readPage, submitCsrfForm, submitForm } from "./pageForms";

/** The value of the test page's button: "Pay", "Fail" or "Abandon". */
type PaymentResult = "success" | "failure" | "abandon";

/** Visits the API's payment page, the test payment page and the return page. */
export async function completePayment(paymentUrl: string, result: PaymentResult): Promise<void> {
  const testPageUrl = await submitCsrfForm(paymentUrl);
  await readPage(await fetch(testPageUrl));
  const returnUrl = await submitForm(testPageUrl, { result });
  await readPage(await fetch(returnUrl));
}

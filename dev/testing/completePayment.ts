/** The value of the test page's button: "Pay", "Fail" or "Abandon". */
export type PaymentResult = "success" | "failure" | "abandon";

async function readPage(response: Response): Promise<string> {
  if (!response.ok) throw new Error(`${response.url} must answer 200, got ${response.status}`);
  return response.text();
}

/** Submits a form and returns the URL to which it redirects. */
async function submitForm(url: string, body: string, cookie = ""): Promise<string> {
  const headers = { "Content-Type": "application/x-www-form-urlencoded", Cookie: cookie };
  const response = await fetch(url, { method: "POST", headers, body, redirect: "manual" });
  const location = response.headers.get("Location");
  if (!location) throw new Error(`POST ${url} must redirect, got status ${response.status}`);
  return location;
}

/** Visits the API's payment page, the test payment page and the return page. Returns the last one's HTML. */
export async function completePayment(paymentUrl: string, result: PaymentResult): Promise<string> {
  const paymentPage = await fetch(paymentUrl);
  const csrfToken = /name="csrfToken" value="(\w+)"/.exec(await readPage(paymentPage))?.[1];
  const csrfCookie = /csrf=[^;]+/.exec(paymentPage.headers.get("Set-Cookie") ?? "")?.[0];
  if (!csrfToken || !csrfCookie) throw new Error(`${paymentUrl} has no payment form; the order is not payable`);

  const testPageUrl = await submitForm(paymentUrl, `csrfToken=${csrfToken}`, csrfCookie);
  await readPage(await fetch(testPageUrl));
  const returnUrl = await submitForm(testPageUrl, `result=${result}`);
  return readPage(await fetch(returnUrl));
}

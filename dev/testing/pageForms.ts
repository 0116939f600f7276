export async function readPage(response: Response): Promise<string> {
  if (!response.ok) throw new Error(`${response.url} must answer 200, got ${response.status}`);
  return response.text();
}

/** Posts fields to url and returns the URL to which the response redirects. */
export async function submitForm(url: string, fields: Record<string, string>, cookie = ""): Promise<string> {
  const headers = { "Content-Type": "application/x-www-form-urlencoded", Cookie: cookie };
  const body = new URLSearchParams(fields).toString();
  const response = await fetch(url, { method: "POST", headers, body, redirect: "manual" });
  const location = response.headers.get("Location");
  if (!location) throw new Error(`POST ${url} must redirect, got status ${response.status}`);
  return location;
}

/** Loads the page at url, then calls submitForm with the page's CSRF token and cookies. */
export async function submitCsrfForm(url: string, fields: Record<string, string> = {}): Promise<string> {
  const response = await fetch(url);
  const csrfToken = /name="csrfToken" value="(\w+)"/.exec(await readPage(response))?.[1];
  if (!csrfToken) throw new Error(`${url} must have a form with a csrfToken field`);
  const cookies = response.headers.getSetCookie().map((cookie) => cookie.split(";")[0]);
  return submitForm(url, { csrfToken, ...fields }, cookies.join("; "));
}

import { createApiClient, readBody } from "./createApiClient";

const BASE_URL = "https://api.example.com";
const NEW_TOKENS = { accessToken: "new-access", refreshToken: "new-refresh" };

const createErrorResponse = (status, code) => Response.json({ error: { code, message: code } }, { status });
const waitForAbort = (_url, { signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject));

function createClientWithExpiredToken(createRefreshResponse) {
  let tokens = { accessToken: "old-access", refreshToken: "old-refresh" };
  const onSessionExpired = jest.fn();
  const api = createApiClient({
    baseUrl: BASE_URL,
    tokenStore: { readTokens: async () => tokens, writeTokens: async (value) => (tokens = value), onSessionExpired },
    fetch: async (url, { headers }) => {
      if (url.endsWith("/auth/refresh")) return createRefreshResponse();
      const isValid = headers.Authorization === "Bearer new-access";
      return isValid ? Response.json({ id: "user" }) : createErrorResponse(401, "unauthorized");
    },
  });
  return { api, onSessionExpired };
}

test("an error body becomes an ApiError", async () => {
  const api = createApiClient({ baseUrl: BASE_URL, fetch: async () => createErrorResponse(409, "total_changed") });

  await expect(api.GET("/cart")).rejects.toMatchObject({ name: "ApiError", status: 409, code: "total_changed" });
});

test("a request that hangs ends with a timeout", async () => {
  const api = createApiClient({ baseUrl: BASE_URL, timeoutMs: 10, fetch: waitForAbort });

  await expect(api.GET("/health")).rejects.toMatchObject({ name: "NetworkError", code: "timeout" });
});

test("the HTML page of a captive portal is a network error", async () => {
  const fetch = async () => new Response("<html></html>", { headers: { "Content-Type": "text/html" } });

  await expect(createApiClient({ baseUrl: BASE_URL, fetch }).GET("/health")).rejects.toMatchObject({
    code: "unexpected_response",
  });
});

test.each([
  [302, '{"captive": true}'],
  [502, "<html></html>"],
])("status %i with the JSON content type and the body %s is a network error", async (status, body) => {
  const fetch = async () => new Response(body, { status, headers: { "Content-Type": "application/json" } });
  const api = createApiClient({ baseUrl: BASE_URL, fetch });

  await expect(api.GET("/health")).rejects.toMatchObject({ code: "unexpected_response" });
});

test("the signal aborts a request in flight", async () => {
  const controller = new AbortController();
  const api = createApiClient({ baseUrl: BASE_URL, signal: controller.signal, fetch: waitForAbort });
  setTimeout(() => controller.abort(), 10);

  await expect(api.GET("/health")).rejects.toMatchObject({ code: "aborted" });
});

test("concurrent 401 responses share one refresh", async () => {
  const createRefreshResponse = jest.fn(() => Response.json(NEW_TOKENS));
  const { api } = createClientWithExpiredToken(createRefreshResponse);

  const users = await Promise.all([readBody(api.GET("/me")), readBody(api.GET("/me"))]);

  expect(users).toEqual([{ id: "user" }, { id: "user" }]);
  expect(createRefreshResponse).toHaveBeenCalledTimes(1);
});

test("invalid_refresh_token expires the session", async () => {
  const { api, onSessionExpired } = createClientWithExpiredToken(() =>
    createErrorResponse(401, "invalid_refresh_token"),
  );

  await expect(api.GET("/me")).rejects.toMatchObject({ status: 401 });
  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test("a proxy's 401 during the refresh keeps the session", async () => {
  const { api, onSessionExpired } = createClientWithExpiredToken(() => new Response("Login", { status: 401 }));

  await expect(api.GET("/me")).rejects.toMatchObject({ name: "NetworkError" });
  expect(onSessionExpired).not.toHaveBeenCalled();
});

import { randomUUID } from "node:crypto";

import { type ApiClient, createApiClient, isApiError, readBody, type Schemas } from "@luxkontor/api-client";

import { submitCsrfForm } from "./pageForms";

export const TEST_PASSWORD = "luxkontor-dev-password";

type AccountName = "pending" | "customer" | "same_company_customer" | "other_company_customer";

export type TestUser = Schemas["UserResponse"] & {
  /** A client with a login session of its own. */
  api: ApiClient;
};

interface UserOptions {
  language?: Schemas["Language"];
  companyId?: string | null;
}

/** Sets up test data on a development server. */
export class DevApi {
  readonly apiUrl: string;

  constructor(apiUrl: string) {
    this.apiUrl = apiUrl;
  }

  /** Calls a route that openapi.json does not describe: POST with a body, GET without. */
  async requestJson<Result>(path: string, body?: unknown): Promise<Result> {
    const init = { method: "POST", headers: { "Content-Type": "application/json" }, body: JSON.stringify(body) };
    const response = await fetch(this.apiUrl + path, body === undefined ? {} : init);
    const text = await response.text();
    if (!response.ok) throw new Error(`${path} answered ${response.status}: ${text}`);
    return JSON.parse(text || "null") as Result;
  }

  /** Creates a private copy of a test login, with its own company unless companyId is set. */
  async createUser(account: AccountName = "customer", options: UserOptions = {}): Promise<TestUser> {
    const { language = "en", companyId } = options;
    const user = await this.requestJson<Schemas["UserResponse"]>("/dev/users", { account, companyId });
    const api = this.createClient(await this.createSession(user));
    return { ...(await readBody(api.PATCH("/me", { body: { language } }))), api };
  }

  createSession(user: { id: string }): Promise<Schemas["TokenPair"]> {
    return this.requestJson(`/dev/users/${user.id}/sessions`, {});
  }

  /** Orders one DL-150-830-WH on invoice, unless fields say otherwise. */
  async placeOrder(
    user: TestUser,
    fields: Partial<Schemas["CheckoutRequest"]> = {},
  ): Promise<Schemas["OrderResponse"]> {
    const { items: addresses } = await readBody(user.api.GET("/me/addresses"));
    const body: Schemas["CheckoutRequest"] = {
      idempotencyKey: randomUUID(),
      lines: [{ articleNo: "DL-150-830-WH", quantity: 1 }],
      addressId: addresses[0]?.id ?? "",
      payment: "invoice",
      expectedGross: "95.20",
      ...fields,
    };
    try {
      return await readBody(user.api.POST("/checkout", { body }));
    } catch (error) {
      if (!isApiError(error) || error.code !== "total_changed") throw error;
      const { gross } = error.details as Schemas["CheckoutTotals"];
      return readBody(user.api.POST("/checkout", { body: { ...body, expectedGross: gross } }));
    }
  }

  async setOrderStatus(orderId: string, ...statuses: Schemas["OrderStatus"][]): Promise<void> {
    for (const status of statuses) await this.requestJson(`/dev/orders/${orderId}/status`, { status });
  }

  /** Replaces the faults of the fake push gateway, for all users of the server. */
  async setPushFaults(faults: { failureRate?: number; invalidTokens?: string[] }): Promise<void> {
    const init = { method: "PUT", headers: { "Content-Type": "application/json" }, body: JSON.stringify(faults) };
    const { status } = await fetch(`${this.apiUrl}/dev/fakes/push/faults`, init);
    if (status !== 204) throw new Error(`PUT /dev/fakes/push/faults must answer 204, got ${status}`);
  }

  /** Submits the real sign-in form at pageUrl and returns the URL to which it redirects. */
  submitSignInPage(pageUrl: string, email: string): Promise<string> {
    return submitCsrfForm(pageUrl, { email, password: TEST_PASSWORD });
  }

  private createClient(initialTokens: Schemas["TokenPair"]): ApiClient {
    let tokens: Schemas["TokenPair"] | null = initialTokens;
    return createApiClient({
      baseUrl: this.apiUrl,
      fetch,
      timeoutMs: 60_000,
      tokenStore: {
        readTokens: async () => tokens,
        async writeTokens(newTokens) {
          tokens = newTokens;
        },
        async onSessionExpired() {
          tokens = null;
        },
      },
    });
  }
}

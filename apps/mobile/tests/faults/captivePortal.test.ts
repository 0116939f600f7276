import { once } from "node:events";
import { createServer } from "node:http";

import { readCheckoutAttempt } from "../../src/modules/cart/data/checkoutAttempt";
import { isDatasheetCached, openDatasheet } from "../../src/modules/catalog/data/datasheets";
import { readProductByArticleNo } from "../../src/modules/products/data/productDetails";
import { getErrorMessageKey } from "../../src/runtime/errorMessages";
import { fetchOrders } from "../support/carts";
import { invalidateAccessToken } from "../support/sessions";
import { confirmCheckout, createEditedDevice, fetchServerData, readLocalData, runAllSyncs } from "./userData";

const sendRequest = fetch;

let user;
let device;
let portal;

/** Routes the requests whose URL matches urlPattern to a portal. Returns the list of the paths that it receives. */
async function enablePortal(status, urlPattern = /./) {
  const receivedPaths = [];
  portal.on("request", (request, response) => {
    receivedPaths.push(request.url);
    response.writeHead(request.url === "/login" ? 200 : status, { "Content-Type": "text/html", Location: "/login" });
    response.end("<h1>Hotel Wi-Fi</h1>");
  });
  jest.spyOn(globalThis, "fetch").mockImplementation((url, init) => {
    const portalUrl = `http://127.0.0.1:${portal.address().port}${new URL(url).pathname}`;
    return sendRequest(urlPattern.test(url) ? portalUrl : url, init);
  });
  return receivedPaths;
}

const disablePortal = () => jest.restoreAllMocks();

beforeEach(async () => {
  ({ user, device } = await createEditedDevice());
  portal = createServer().listen(0, "127.0.0.1");
  await once(portal, "listening");
});

afterEach(() => {
  disablePortal();
  portal.close().closeAllConnections();
});

describe.each([200, 302, 511])("a portal that answers %i", (status) => {
  test("keeps the user signed in with the local edits", async () => {
    await enablePortal(status);

    await runAllSyncs(device.context);

    expect(device.context.ownerId).toBe(user.id);
    expect(await readLocalData(device.context)).toEqual({ quantities: [7], projectNames: ["Office"] });
  });

  test.each([
    ["every request", /./],
    ["the token refresh", /\/auth\/refresh$/],
  ])("to %s only delays the edits", async (_, urlPattern) => {
    await invalidateAccessToken(device.context);
    await enablePortal(status, urlPattern);
    await runAllSyncs(device.context);
    expect(device.runtime.store.getState().syncStatuses.cart.error.code).toBe("unexpected_response");

    disablePortal();
    await runAllSyncs(device.context);

    expect(await fetchServerData(user)).toEqual({ quantities: [7], projectNames: ["Office"] });
  });

  test("leaves a checkout pending, which is later placed once", async () => {
    await confirmCheckout(device.context);
    await enablePortal(status);
    await runAllSyncs(device.context);
    expect((await readCheckoutAttempt(device.context)).outcome.status).toBe("pending");

    disablePortal();
    await runAllSyncs(device.context);

    expect(await fetchOrders(user)).toHaveLength(1);
  });

  test("is named as the cause of a failed datasheet download, and its page is not cached", async () => {
    const { datasheetUrl: url } = await readProductByArticleNo(device.context, "DL-150-830-WH");
    await enablePortal(status);

    const messageKey = await openDatasheet(device.context, { url, title: "Arlo" }).catch(getErrorMessageKey);

    expect(messageKey).toBe("errors.unexpected_response");
    expect(await isDatasheetCached(device.context, url)).toBe(false);
  });
});

test("a redirect does not forward the refresh token", async () => {
  await invalidateAccessToken(device.context);
  const receivedPaths = await enablePortal(307, /\/auth\/refresh$/);

  await expect(device.context.runSync("cart")).rejects.toMatchObject({ code: "unexpected_response" });

  expect(receivedPaths).not.toContain("/login");
});

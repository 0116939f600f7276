import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { createProduct, storeCatalog } from "../../../../tests/support/catalogFactory";
import { server } from "../../../../tests/support/server";
import { findSuccessor } from "./findSuccessor";

let context;

beforeAll(async () => {
  ({ context } = await createTestDevice(server, { isSynced: false }));
  await storeCatalog(context, [
    createProduct("P", {}, [
      { articleNo: "OLD", active: false, successorArticleNo: "NEW" },
      { articleNo: "NEW" },
      { articleNo: "CYCLE", active: false, successorArticleNo: "CYCLE" },
    ]),
  ]);
});

test("a discontinued successor is skipped", async () => {
  expect(await findSuccessor(context, "OLD")).toMatchObject({ articleNo: "NEW" });
});

test.each(["CYCLE", "UNKNOWN", null])("%s leads to no successor", async (articleNo) => {
  expect(await findSuccessor(context, articleNo)).toBeNull();
});

import { getAccountStatus } from "./getAccountStatus";

test.each([
  [null, "guest"],
  [{ role: "pending", rejectedAt: null }, "pending"],
  [{ role: "pending", rejectedAt: "2027-01-04T08:00:00Z" }, "rejected"],
  [{ role: "customer", rejectedAt: null }, "approved"],
])("the status of %j is %s", (user, expected) => {
  expect(getAccountStatus(user)).toBe(expected);
});

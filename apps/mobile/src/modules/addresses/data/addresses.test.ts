import * as v from "valibot";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { server } from "../../../../tests/support/server";
import { addressSchema } from "../lib/addressSchema";
import { createAddress, deleteAddress, readAddresses } from "./addresses";

const FIELDS = { label: "Site", street: "Musterweg 1", zip: "50667", city: "Köln", country: "DE" };

const readLabels = async (context) => (await readAddresses(context)).map((address) => address.label);

test("repeating a creation whose response was lost adds no second address", async () => {
  const user = await server.createUser("other_company_customer");
  const { context } = await createTestDevice(server, { user, isSynced: false });
  await user.api.POST("/me/addresses", { body: FIELDS });

  await createAddress(context, FIELDS);

  expect(await readLabels(context)).toEqual(["Studio", "Site"]);
});

test("deleting an address that a colleague has deleted succeeds", async () => {
  const user = await server.createUser("other_company_customer");
  const { context } = await createTestDevice(server, { user, isSynced: false });
  const { id } = await createAddress(context, FIELDS);
  await user.api.DELETE("/me/addresses/{id}", { params: { path: { id } } });

  await deleteAddress(context, id);

  expect(await readLabels(context)).toEqual(["Studio"]);
});

test.each([
  [{ label: "  " }, "addresses.labelRequired"],
  [{ zip: "5066" }, "addresses.zipInvalid"],
  [{ country: "AT" }, "addresses.zipInvalid"],
  [{ country: "N" }, "addresses.countryCodeInvalid"],
])("the form refuses %j", (changes, messageKey) => {
  expect(v.safeParse(addressSchema, { ...FIELDS, ...changes }).issues).toMatchObject([{ message: messageKey }]);
});

test("the form accepts another country's postcode and a lower-case country code", () => {
  expect(v.parse(addressSchema, { ...FIELDS, zip: "1012 AB", country: "nl" })).toMatchObject({ country: "NL" });
});

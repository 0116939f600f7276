import type { MessageKey } from "@luxkontor/i18n";
import * as v from "valibot";

/** The limits of the API's AddressFields. */
export const ADDRESS_MAX_LENGTHS = { label: 80, street: 120, zip: 12, city: 80, country: 2 };

/** The countries that the form offers by name. Any other one is entered as its ISO code. */
export const NAMED_COUNTRIES = [
  { code: "DE", zipPattern: /^\d{5}$/ },
  { code: "AT", zipPattern: /^\d{4}$/ },
  { code: "CH", zipPattern: /^\d{4}$/ },
] as const;

export function findNamedCountry(code: string): (typeof NAMED_COUNTRIES)[number] | undefined {
  return NAMED_COUNTRIES.find((country) => country.code === code);
}

const requireText = (messageKey: MessageKey) => v.pipe(v.string(), v.trim(), v.nonEmpty(messageKey));

export const addressSchema = v.pipe(
  v.object({
    label: requireText("addresses.labelRequired"),
    street: requireText("addresses.streetRequired"),
    zip: requireText("addresses.zipInvalid"),
    city: requireText("addresses.cityRequired"),
    country: v.pipe(v.string(), v.trim(), v.toUpperCase(), v.regex(/^[A-Z]{2}$/, "addresses.countryCodeInvalid")),
  }),
  v.forward(
    v.partialCheck(
      [["country"], ["zip"]],
      ({ country, zip }) => findNamedCountry(country)?.zipPattern.test(zip) ?? true,
      "addresses.zipInvalid",
    ),
    ["zip"],
  ),
);

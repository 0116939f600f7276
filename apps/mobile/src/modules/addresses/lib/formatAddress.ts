import type { Schemas } from "@luxkontor/api-client";

export function formatAddress(
  { street, zip, city, country }: Schemas["AddressFields"],
  streetSeparator = ", ",
): string {
  return `${street}${streetSeparator}${zip} ${city}${country === "DE" ? "" : `, ${country}`}`;
}

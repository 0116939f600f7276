import type { Schemas } from "@luxkontor/api-client";

export function formatAddress({ street, zip, city, country }: Schemas["AddressFields"]): string {
  return `${street}, ${zip} ${city}${country === "DE" ? "" : `, ${country}`}`;
}

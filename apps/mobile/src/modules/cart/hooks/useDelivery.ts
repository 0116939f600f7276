import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { type Address, readAddresses } from "../../addresses/data/addresses";
import { type DeliveryTexts, readDeliveryDetails } from "../data/deliveryDetails";

export interface Delivery extends DeliveryTexts {
  /** The chosen address, by default the company's first. null when the chosen one was deleted or none exists. */
  address: Address | null;
}

/** Returns undefined while loading. */
export function useDelivery(): Delivery | undefined {
  return useLocalQuery({
    key: ["delivery"],
    // Storing a cancelled order restores its texts.
    topics: ["addresses", "deliveryDetails", "orders"],
    async readData(context) {
      const { addressId, ...texts } = await readDeliveryDetails(context.database, context.ownerId);
      const addresses = await readAddresses(context);
      const address = addressId === null ? addresses[0] : addresses.find(({ id }) => id === addressId);
      return { ...texts, address: address ?? null };
    },
  }).data;
}

/** Converts the API's two-decimal string to integer cents. */
export function parseMoney(amount: string): number {
  if (!/^-?\d+\.\d{2}$/.test(amount)) throw new Error(`amount must have two decimals, got "${amount}"`);
  return Number(amount.replace(".", ""));
}

/** Converts integer cents to the API's two-decimal string. */
export function serializeMoney(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, "0");
  return `${cents < 0 ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

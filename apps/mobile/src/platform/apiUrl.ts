export function parseApiUrl(value: unknown, { requireHttps }: { requireHttps: boolean }): string {
  const pattern = requireHttps ? /^https:\/\/[^/]/ : /^https?:\/\/[^/]/;
  if (typeof value !== "string" || !pattern.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, got ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, "");
}

import { parseApiUrl } from "./apiUrl";

test.each(["http://api.example.com", "api.example.com", undefined])("a production build refuses %s", (value) => {
  expect(() => parseApiUrl(value, { requireHttps: true })).toThrow("EXPO_PUBLIC_API_URL must start with https://");
});

test("a development build accepts http", () => {
  expect(parseApiUrl("http://localhost:8000", { requireHttps: false })).toBe("http://localhost:8000");
});

test("a trailing slash is removed", () => {
  expect(parseApiUrl("https://api.example.com/", { requireHttps: true })).toBe("https://api.example.com");
});

import { formatScanText } from "./scanText";

test("formatScanText replaces control and direction characters", () => {
  expect(formatScanText("\u001d10A27\u001d21\u202e0815\r\n")).toBe("10A27 21 0815");
});

test("formatScanText truncates after 80 characters", () => {
  expect(formatScanText("7".repeat(7000))).toBe(`${"7".repeat(80)}…`);
});

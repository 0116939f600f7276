import { getGreetingKey } from "./getGreetingKey";

test.each([
  [3, "dashboard.greetingEvening"],
  [4, "dashboard.greetingMorning"],
  [11, "dashboard.greetingMorning"],
  [12, "dashboard.greetingAfternoon"],
  [17, "dashboard.greetingAfternoon"],
  [18, "dashboard.greetingEvening"],
])("the greeting at hour %i is %s", (hour, expected) => {
  expect(getGreetingKey(hour)).toBe(expected);
});

import type { MessageKey } from "@luxkontor/i18n";

/** hour is the local hour, from 0 to 23. */
export function getGreetingKey(hour: number): MessageKey {
  if (hour < 4 || hour >= 18) return "dashboard.greetingEvening";
  return hour < 12 ? "dashboard.greetingMorning" : "dashboard.greetingAfternoon";
}

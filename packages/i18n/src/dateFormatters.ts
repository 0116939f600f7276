import "dayjs/locale/de.js";

import dayjs from "dayjs";

import type { Language } from "./language";

const PATTERNS = {
  de: { date: "D. MMM YYYY", dayOfYear: "D. MMM", today: "[heute]", yesterday: "[gestern]" },
  en: { date: "D MMM YYYY", dayOfYear: "D MMM", today: "[today]", yesterday: "[yesterday]" },
};

/** An ISO 8601 date or timestamp, or milliseconds since the epoch. Times are shown in the device's time zone. */
type DateValue = string | number | Date;

export interface DateFormatters {
  /** "4. Jan. 2027" */
  formatDate: (value: DateValue) => string;
  /** "heute", "gestern", "4. Jan.", or the full date in another year. */
  formatDay: (value: DateValue) => string;
  /** "07:12" */
  formatTime: (value: DateValue) => string;
  /** "heute, 07:12" */
  formatDayAndTime: (value: DateValue) => string;
}

export function createDateFormatters(language: Language): DateFormatters {
  const patterns = PATTERNS[language];

  function selectDayPattern(value: DateValue): string {
    const today = dayjs();
    if (today.isSame(value, "day")) return patterns.today;
    if (today.subtract(1, "day").isSame(value, "day")) return patterns.yesterday;
    return today.isSame(value, "year") ? patterns.dayOfYear : patterns.date;
  }

  const applyPattern = (value: DateValue, pattern: string): string => dayjs(value).locale(language).format(pattern);
  return {
    formatDate: (value) => applyPattern(value, patterns.date),
    formatDay: (value) => applyPattern(value, selectDayPattern(value)),
    formatTime: (value) => applyPattern(value, "HH:mm"),
    formatDayAndTime: (value) => applyPattern(value, `${selectDayPattern(value)}, HH:mm`),
  };
}

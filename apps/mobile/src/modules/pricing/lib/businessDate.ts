const BERLIN_DATE_FORMAT = new Intl.DateTimeFormat("de-DE", {
  timeZone: "Europe/Berlin",
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
});

/** Returns today's date in Europe/Berlin as YYYY-MM-DD, whatever the device's time zone. */
export function getBusinessDate(): string {
  return BERLIN_DATE_FORMAT.format(new Date()).split(".").reverse().join("-");
}

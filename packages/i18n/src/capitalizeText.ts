/** For a text such as "heute, 07:12" that starts a line. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The two independent digits of an IP rating. */
export interface IpRating {
  solids: number;
  water: number;
}

/** Parses a rating such as "IP44" or "IP X4", where X means untested and counts as 0. */
export function parseIpRating(text: string): IpRating | null {
  const match = /^(?:IP)?\s*([0-6X])K?([0-9X])/i.exec(text.trim());
  return match && { solids: Number(match[1]) || 0, water: Number(match[2]) || 0 };
}

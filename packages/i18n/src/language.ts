export const LANGUAGES = ["de", "en"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Selected by the parameter `count`. */
interface PluralText {
  one: string;
  other: string;
}

/** The texts of one namespace. A placeholder is written {{name}}. */
export type Messages = Record<string, Record<Language, string> | Record<Language, PluralText>>;

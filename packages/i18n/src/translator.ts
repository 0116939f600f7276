import { I18n } from "i18n-js";

import { createDateFormatters, type DateFormatters } from "./dateFormatters";
import type { Language, Messages } from "./language";
import { NAMESPACES } from "./namespaces";
import { createNumberFormatters, type NumberFormatters } from "./numberFormatters";

type Namespaces = typeof NAMESPACES;

export type MessageKey = {
  [Name in keyof Namespaces]: `${Name}.${keyof Namespaces[Name] & string}`;
}[keyof Namespaces];

export interface Translator extends NumberFormatters, DateFormatters {
  language: Language;
  /** Returns the text for key. Numeric parameters are formatted for the language. */
  t: (key: MessageKey, parameters?: Record<string, string | number>) => string;
}

const MESSAGES: Messages = Object.fromEntries(
  Object.entries<Messages>(NAMESPACES).flatMap(([namespace, messages]) =>
    Object.entries(messages).map(([name, texts]) => [`${namespace}.${name}`, texts]),
  ),
);

function createTranslator(language: Language): Translator {
  const texts = Object.fromEntries(Object.entries(MESSAGES).map(([key, message]) => [key, message[language]]));
  // The keys are flat and contain dots.
  const i18n = new I18n({ [language]: texts }, { locale: language, defaultSeparator: "/" });
  const numberFormatters = createNumberFormatters(language);

  const { interpolate } = i18n;
  i18n.interpolate = (instance, text, parameters: Record<string, unknown>) => {
    const formattedParameters = Object.entries(parameters).map(
      ([name, value]) => [name, typeof value === "number" ? numberFormatters.formatNumber(value) : value] as const,
    );
    return interpolate(instance, text, Object.fromEntries(formattedParameters));
  };

  return {
    language,
    t: (key, parameters) => i18n.t(key, parameters),
    ...numberFormatters,
    ...createDateFormatters(language),
  };
}

const TRANSLATORS: Record<Language, Translator> = { de: createTranslator("de"), en: createTranslator("en") };

export function getTranslator(language: Language): Translator {
  return TRANSLATORS[language];
}

/** Checks a key that is built from data, such as an error code. */
export function isMessageKey(key: string): key is MessageKey {
  return Object.hasOwn(MESSAGES, key);
}

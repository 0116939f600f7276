import { createContext, use } from "react";

import type { Language } from "./language";
import { getTranslator, type Translator } from "./translator";

export const LanguageContext = createContext<Language>("de");

export function useTranslation(): Translator {
  return getTranslator(use(LanguageContext));
}

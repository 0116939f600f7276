export { capitalizeText } from "./capitalizeText";
export { type Language, LANGUAGES } from "./language";
export { LanguageContext, useTranslation } from "./useTranslation";
export { getTranslator, isMessageKey, type MessageKey, type Translator } from "./translator";

import { type Language, LANGUAGES, useTranslation } from "@luxkontor/i18n";
import { SegmentedControl } from "@luxkontor/ui";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { updateSettings } from "../data/settings";

export function LanguageSwitch() {
  const { t, language } = useTranslation();
  const changeLanguage = useDataMutation((context, value: Language) => updateSettings(context, { language: value }));
  const options = LANGUAGES.map((value) => ({ value, label: t(`account.language_${value}`) }));
  return <SegmentedControl options={options} value={language} onChange={changeLanguage.mutate} />;
}

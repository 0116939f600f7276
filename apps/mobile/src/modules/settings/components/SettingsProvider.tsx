import { LanguageContext } from "@luxkontor/i18n";
import { useQuery } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";

import { useDataContext } from "../../../runtime/useRuntime";
import { readSettings } from "../data/settings";
import { SettingsContext } from "../hooks/useSettings";

export function SettingsProvider({ children }: PropsWithChildren) {
  const context = useDataContext();
  // The key has no owner, so the children stay mounted across sign-in and sign-out.
  const { data: settings } = useQuery({
    queryKey: ["settings"],
    queryFn: () => readSettings(context),
    meta: { topics: ["settings"] },
    throwOnError: true,
  });

  if (!settings) return null;
  return (
    <SettingsContext value={settings}>
      <LanguageContext value={settings.language}>{children}</LanguageContext>
    </SettingsContext>
  );
}

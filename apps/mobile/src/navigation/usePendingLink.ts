import { useEffect, useState } from "react";

import { isSignInRedirect } from "../modules/session/data/signIn";
import { useSettings } from "../modules/settings/hooks/useSettings";
import { useServices } from "../runtime/useRuntime";

/** Returns the last deep link that arrived during onboarding, when no navigator was mounted to open it. */
export function usePendingLink(): string | null {
  const { links } = useServices();
  const { isOnboardingComplete } = useSettings();
  const [pendingLink, setPendingLink] = useState<string | null>(null);

  useEffect(() => {
    if (isOnboardingComplete) return;
    return links.onUrl((url) => {
      if (!isSignInRedirect(links, url)) setPendingLink(url);
    });
  }, [isOnboardingComplete, links]);

  return pendingLink;
}

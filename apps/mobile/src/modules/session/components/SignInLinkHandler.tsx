import { useEffect } from "react";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { useRuntime } from "../../../runtime/useRuntime";
import { completeSignIn, isSignInRedirect } from "../data/signIn";

/** Completes a sign-in that returns outside its auth session: from a mailed link, or after Android ended the app. */
export function SignInLinkHandler() {
  const runtime = useRuntime();
  const { links } = runtime.services;
  const { mutate: submitRedirect } = useDataMutation((_context, url: string) => completeSignIn(runtime, url));

  useEffect(() => {
    function handleUrl(url: string | null): void {
      if (url !== null && isSignInRedirect(links, url)) submitRedirect(url);
    }
    links.getInitialUrl().then(handleUrl, console.warn);
    return links.onUrl(handleUrl);
  }, [links, submitRedirect]);

  return null;
}

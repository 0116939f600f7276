import { ApiError, readBody, type Schemas } from "@luxkontor/api-client";
import { useQuery } from "@tanstack/react-query";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { useDataContext } from "../../../runtime/useRuntime";

type LegalLinkName = keyof Schemas["LegalLinks"];

const LINK_NAMES: LegalLinkName[] = ["imprintUrl", "privacyUrl", "termsUrl"];

/** Lists the operator's legal pages. Until the server has said which ones exist, it lists all of them. */
export function useLegalLinks(): { linkNames: LegalLinkName[]; openLink: (name: LegalLinkName) => void } {
  const { api } = useDataContext();
  const fetchUrls = () => readBody(api.GET("/legal"));
  const { data: urls } = useQuery({ queryKey: ["legalLinks"], queryFn: fetchUrls });

  const { mutate: openLink } = useDataMutation(async ({ services }, name: LegalLinkName) => {
    const url = (urls ?? (await fetchUrls()))[name];
    if (url === null) throw new ApiError(404, { code: "not_found", message: `the operator has not set ${name}` });
    await services.browser.openPage(url);
  });
  return { linkNames: LINK_NAMES.filter((name) => urls?.[name] !== null), openLink };
}

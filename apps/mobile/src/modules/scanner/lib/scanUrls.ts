// React Native's URL class differs from the standard one, so URLs are split with patterns.
const WEB_URL_PATTERN = /^https?:\/\/([^/?#]+)([^?#]*)(?:\?([^#]*))?/i;
const APP_LINK_PATTERN = /^luxkontor:\/+([^?#]*)/i;

const EPREL_HOST_PATTERN = /^(?:www\.)?eprel\.ec\.europa\.eu(?::\d+)?$/;
/** The energy label's short link or the product page, and the files of the label and of the information sheet. */
const EPREL_PATH_PATTERNS = [
  /^\/(?:qr|screen\/product)(?:\/[a-z]\w*)?\/0*(\d+)\/?$/i,
  /^\/(?:labels|fiches)\/\w+\/(?:label|fiche)_0*(\d+)[._]/i,
];

export interface ScanUrl {
  /** In lower case; null for an app link. */
  host: string | null;
  path: string;
  query: string;
}

export function splitUrl(text: string): ScanUrl | null {
  const appPath = APP_LINK_PATTERN.exec(text)?.[1];
  if (appPath !== undefined) return { host: null, path: `/${appPath}`, query: "" };
  const [, host, path = "", query = ""] = WEB_URL_PATTERN.exec(text) ?? [];
  return host ? { host: host.toLowerCase(), path, query } : null;
}

function decodeComponent(component: string | undefined): string | undefined {
  try {
    return component && decodeURIComponent(component);
  } catch {
    // Broken percent-encoding identifies nothing.
    return undefined;
  }
}

/** Returns the value of AI 01 in a GS1 Digital Link. Links before version 1.3 may name it "gtin". */
export function findDigitalLinkGtin({ path, query }: ScanUrl): string | undefined {
  const match = /^.*\/(?:01|gtin)\/([\d%]{8,})(?:\/|$)/i.exec(path) ?? /(?:^|[&;])(?:01|gtin)=([^&;]+)/i.exec(query);
  return decodeComponent(match?.[1]);
}

/** Accepts any host, because printed labels outlive a change of domain. */
export function findLinkedArticleNo({ path }: ScanUrl): string | undefined {
  return decodeComponent(/\/p\/(.+?)\/?$/i.exec(path)?.[1]);
}

export function findEprelId({ host, path }: ScanUrl): string | undefined {
  if (!EPREL_HOST_PATTERN.test(host ?? "")) return undefined;
  return EPREL_PATH_PATTERNS.map((pattern) => pattern.exec(path)?.[1]).find(Boolean);
}

/** Returns the token of a project share link that belongs to the app or to the server at apiUrl. */
export function findShareToken({ host, path }: ScanUrl, apiUrl: string): string | undefined {
  if (host !== null && host !== splitUrl(apiUrl)?.host) return undefined;
  return /^\/s\/([\w-]+)\/?$/.exec(path)?.[1];
}

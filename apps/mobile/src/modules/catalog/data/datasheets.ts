import { NetworkError } from "@luxkontor/api-client";

import type { FileLocation } from "../../../platform/files/FileService";
import type { DataContext } from "../../../runtime/DataContext";

const PDF_SIGNATURE = "%PDF-";
/** PDF viewers and the server accept the signature anywhere in this many leading bytes. */
const HEADER_BYTE_COUNT = 1024;

/** The server names a file after its content, so a changed datasheet gets another location. */
function getDatasheetLocation(url: string): FileLocation {
  return { directory: "datasheets", name: url.slice(url.lastIndexOf("/") + 1) };
}

/** A file without the PDF signature, such as the page of a captive portal, does not count and is downloaded again. */
export async function isDatasheetCached({ services: { files } }: DataContext, url: string): Promise<boolean> {
  const location = getDatasheetLocation(url);
  if (!(await files.hasFile(location))) return false;
  const header = await files.readFileHeader(location, HEADER_BYTE_COUNT);
  return String.fromCharCode(...header).includes(PDF_SIGNATURE);
}

/** Opens the datasheet in the system viewer, after downloading it unless it is cached. */
export async function openDatasheet(
  context: DataContext,
  { url, title }: { url: string; title: string },
): Promise<void> {
  const { apiUrl, files } = context.services;
  const location = getDatasheetLocation(url);
  if (!(await isDatasheetCached(context, url))) {
    // The native download lacks the API client's timeout.
    await context.api.GET("/health");
    await files.downloadFile(apiUrl + url, location);
    if (!(await isDatasheetCached(context, url))) {
      throw new NetworkError("unexpected_response", `response of GET ${url} is not a PDF`);
    }
  }
  await files.viewFile(location, title);
}

import type { FileLocation } from "../../../platform/files/FileService";
import type { DataContext } from "../../../runtime/DataContext";

/** The server names a file after its content, so a changed datasheet gets another location. */
function getDatasheetLocation(url: string): FileLocation {
  return { directory: "datasheets", name: url.slice(url.lastIndexOf("/") + 1) };
}

export function isDatasheetCached({ services }: DataContext, url: string): Promise<boolean> {
  return services.files.hasFile(getDatasheetLocation(url));
}

/** Opens the datasheet in the system viewer, after downloading it unless it is cached. */
export async function openDatasheet(
  context: DataContext,
  { url, title }: { url: string; title: string },
): Promise<void> {
  const { apiUrl, files } = context.services;
  const location = getDatasheetLocation(url);
  if (!(await files.hasFile(location))) {
    // The native download has neither the API client's timeout nor its captive portal detection.
    await context.api.GET("/health");
    await files.downloadFile(apiUrl + url, location);
  }
  await files.viewFile(location, title);
}

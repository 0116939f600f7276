import { readBody } from "@luxkontor/api-client";
import dayjs from "dayjs";

import type { FileLocation } from "../../../platform/files/FileService";
import type { DataContext } from "../../../runtime/DataContext";

export async function updateDisplayName({ api, runSync }: DataContext, displayName: string): Promise<void> {
  await api.PATCH("/me", { body: { displayName } });
  await runSync("account");
}

/** Hands everything that the server stores about the user to the share sheet, as a JSON file. */
export async function shareDataExport({ api, services }: DataContext): Promise<void> {
  const dataExport = await readBody(api.POST("/me/export"));
  const date = dayjs(dataExport.exportedAt).format("YYYY-MM-DD");
  const location: FileLocation = { directory: "exports", name: `luxkontor-export-${date}.json` };
  await services.files.writeTextFile(location, JSON.stringify(dataExport, null, 2));
  await services.files.shareFile(location);
}

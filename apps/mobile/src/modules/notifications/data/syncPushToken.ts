import type { DataContext } from "../../../runtime/DataContext";
import { getInstallationId } from "./installationId";
import { readChannelNames } from "./pushPermission";

/** Registers the current device token. Every run sends it, because the system does not report every rotation. */
export async function syncPushToken(context: DataContext): Promise<void> {
  const { api, services, user } = context;
  if (!user) return;
  if ((await services.push.getPermission()) !== "granted") {
    await api.DELETE("/me/push-token");
    return;
  }

  // Before Android 13, the permission is granted without the request that creates the channels.
  await services.push.saveChannels(await readChannelNames(context));
  const token = await services.push.register();
  if (token) await api.PUT("/me/push-token", { body: { ...token, installationId: await getInstallationId(context) } });
}

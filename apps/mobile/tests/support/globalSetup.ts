import { startTemporaryServer } from "../../../../dev/testing/temporaryServer";

export default async function startSharedServer() {
  globalThis.sharedServer = await startTemporaryServer();
  process.env.TEST_API_URL = globalThis.sharedServer.apiUrl;
}

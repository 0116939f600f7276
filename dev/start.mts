// npm run dev: prepares the database, then runs the API, the worker, Expo for the phone and the browser preview.
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";

import concurrently from "concurrently";
import { renderUnicodeCompact } from "uqr";

import { copyPreviewAssets } from "./copyPreviewAssets";
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY, PYTHON_PATH, REPOSITORY_DIRECTORY } from "./paths";

const API_PORT = 8000;
const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === "IPv4" && !entry.internal)?.address ?? "127.0.0.1";
}

function prepareDatabase(): void {
  if (!existsSync(PYTHON_PATH)) {
    console.error("services/api/.venv is missing. Install the server's packages with the command in README.md.");
    process.exit(1);
  }
  const options = { cwd: REPOSITORY_DIRECTORY, stdio: "inherit" } as const;
  const { status } = spawnSync(PYTHON_PATH, ["-m", "dev.server", "prepare-database"], options);
  if (status !== 0) process.exit(status ?? 1);
}

function startProcesses(lanAddress: string, phoneUrl: string): Promise<unknown> {
  const apiUrl = `http://${lanAddress}:${API_PORT}`;
  const previewRedirectUris = ["localhost", "127.0.0.1"].map((host) => `http://${host}:${PREVIEW_PORT}/auth`);
  const env = {
    PUBLIC_URL: apiUrl,
    AUTH_REDIRECT_URIS: JSON.stringify(["luxkontor://auth", `${phoneUrl}/--/auth`, ...previewRedirectUris]),
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  };
  const devServer = `"${PYTHON_PATH}" -m dev.server`;
  const commands = [
    { name: "api", command: `${devServer} start-api --host 0.0.0.0 --port ${API_PORT}`, env },
    { name: "worker", command: `${devServer} start-worker --api-port ${API_PORT}`, env },
    { name: "phone", command: `expo start --go --port ${PHONE_PORT}`, cwd: MOBILE_DIRECTORY, env },
    { name: "preview", command: `expo start --port ${PREVIEW_PORT}`, cwd: PREVIEW_DIRECTORY },
  ];
  return concurrently(commands, { cwd: REPOSITORY_DIRECTORY, killOthersOn: ["failure", "success"] }).result;
}

function main(): void {
  prepareDatabase();
  copyPreviewAssets();

  const lanAddress = process.env.LAN_ADDRESS || findLanAddress();
  const phoneUrl = `exp://${lanAddress}:${PHONE_PORT}`;
  console.log(`
${renderUnicodeCompact(phoneUrl)}

  Phone (Expo Go)    ${phoneUrl}
  Browser preview    http://localhost:${PREVIEW_PORT}
  Logins and labels  http://localhost:${API_PORT}/dev
`);
  startProcesses(lanAddress, phoneUrl).catch(() => {
    // concurrently has printed which process failed.
    process.exitCode = 1;
  });
}

main();

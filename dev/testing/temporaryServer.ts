import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import { PYTHON_PATH, REPOSITORY_DIRECTORY } from "../paths";

export interface TemporaryServerOptions {
  /** Set to false for an empty database. */
  seed?: boolean;
  /** Replaces the sample catalog with a generated one that has five variants per product. */
  productCount?: number;
  /** Set to false to run the API without the worker. */
  worker?: boolean;
  /** Origin of a browser preview to which the sign-in page may redirect. */
  previewUrl?: string;
  /** The PostgreSQL server on which to create the database, in place of DATABASE_URL. */
  postgresUrl?: string;
}

interface ServerAddress {
  apiUrl: string;
  databaseUrl: string;
  databaseName: string;
}

export interface TemporaryServer extends ServerAddress {
  processId: number | undefined;
  stop(): Promise<void>;
}

/** Starts the real server with the development fakes, on a database and a port of its own. */
export async function startTemporaryServer(options: TemporaryServerOptions = {}): Promise<TemporaryServer> {
  const { seed = true, worker = true, productCount, previewUrl, postgresUrl = process.env.DATABASE_URL } = options;
  const flags = [seed ? "--seed" : "--no-seed", worker ? "--worker" : "--no-worker"];
  if (productCount !== undefined) flags.push(`--product-count=${productCount}`);
  const redirectUris = ["luxkontor://auth", ...(previewUrl ? [`${previewUrl}/auth`] : [])];

  const child = spawn(PYTHON_PATH, ["-m", "dev.server", "start-temporary-server", ...flags], {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: postgresUrl,
      PUBLIC_URL: "",
      AUTH_REDIRECT_URIS: JSON.stringify(redirectUris),
    },
    stdio: ["pipe", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const output = createInterface({ input: child.stdout });
  const firstLine = await new Promise<string>((resolve, reject) => {
    output.once("line", resolve);
    exited.then(([code]) => reject(new Error(`dev.server exited with code ${code} before it was ready`)), reject);
  });
  output.on("line", (line) => process.stderr.write(`${line}\n`));

  return {
    ...(JSON.parse(firstLine) as ServerAddress),
    processId: child.pid,
    async stop() {
      child.stdin.end();
      await exited;
    },
  };
}

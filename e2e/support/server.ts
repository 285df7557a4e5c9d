// The built `sales-crm` command as a process.
import { type ChildProcess, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";

import { type DatabaseKind, type Storage, createStorage, removeStorage } from "./databases";

export { type DatabaseKind, databaseKinds } from "./databases";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));
export const BUILD_DIR = resolve(ROOT, process.env.BUILD_DIR ?? "dist");

type Settings = Record<string, string | undefined>;

export interface Launch {
  /** Another copy of the command, such as an installed one. */
  cli?: string;
  cwd?: string;
  env?: Settings;
}

const running = new Set<ChildProcess>();
process.once("exit", () => running.forEach((child) => child.kill("SIGKILL")));

/** The developer's own settings never reach the command. */
function launch(args: string[], { cli = resolve(BUILD_DIR, "server/cli.js"), cwd, env }: Launch) {
  const { PATH, TMPDIR, SystemRoot } = process.env;
  const child = spawn(process.execPath, [cli, ...args], {
    cwd,
    env: { PATH, TMPDIR, SystemRoot, ...env },
  });
  running.add(child);
  const run = {
    child,
    output: "",
    ended: once(child, "close").then(([code]) => (running.delete(child), code as number | null)),
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (chunk) => (run.output += chunk));
  return run;
}

/** Runs a command to its end. */
export async function runCli(
  args: string[],
  options: Launch = {},
): Promise<{ code: number | null; output: string }> {
  const run = launch(args, options);
  return { code: await run.ended, output: run.output };
}

export interface ServerOptions extends Launch {
  database?: DatabaseKind;
  /** Data that is already there, such as another server's. It is left in place by `close`. */
  storage?: Storage;
  command?: "start" | "demo";
}

export class Server {
  url = "";
  readonly admin = { email: "admin@example.com", password: randomUUID() as string };
  private run?: ReturnType<typeof launch>;

  constructor(
    readonly storage: Storage,
    private readonly options: ServerOptions,
  ) {}

  get pid(): number {
    return this.run!.child.pid!;
  }

  /** All that the latest process has printed. */
  get output(): string {
    return this.run!.output;
  }

  /** After a stop, it comes back on the same port. */
  async start(): Promise<void> {
    const env = {
      PORT: this.url ? new URL(this.url).port : "0",
      ADMIN_PASSWORD: this.admin.password,
      ...this.storage,
      ...this.options.env,
    };
    const run = (this.run = launch([this.options.command ?? "start"], { ...this.options, env }));
    this.url = await new Promise((resolve, reject) => {
      run.child.stdout.on("data", () => {
        const address = /running at (\S+)\n/.exec(run.output)?.[1];
        if (address) resolve(address);
      });
      void run.ended.then(() => reject(new Error(`The server did not start:\n${run.output}`)));
    });
  }

  async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null | undefined> {
    this.run?.child.kill(signal);
    return this.run?.ended;
  }

  async kill(): Promise<void> {
    await this.stop("SIGKILL");
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  /** Runs another command, such as `backup`, on this server's data. */
  command(...args: string[]): ReturnType<typeof runCli> {
    return runCli(args, { ...this.options, env: { ...this.storage } });
  }

  /** Ends the server for good, and removes its data. */
  async close(): Promise<void> {
    await this.kill();
    if (!this.options.storage) await removeStorage(this.storage);
  }
}

/** An empty company on a free port, on the embedded database unless told otherwise. */
export async function startServer(options: ServerOptions = {}): Promise<Server> {
  const server = new Server(
    options.storage ?? (await createStorage(options.database ?? "embedded")),
    options,
  );
  await server.start().catch(async (error: unknown) => {
    await server.close();
    throw error;
  });
  return server;
}

// Two processes on one embedded database would corrupt it. The lock is a listening local socket:
// it frees itself when its process dies, and lets a command reach the server that holds it.
import { createHash, randomBytes } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdir, readdir, realpath, rm, symlink } from "node:fs/promises";
import { type Socket, connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { CommandError } from "../common/command-error";

export class FolderInUse extends CommandError {
  constructor(folder: string) {
    super(`The data folder ${folder} is in use by another process. Stop it, or set DATA_DIR.`);
  }
}

export interface FolderLock {
  /** Hands over the connections that `connectToHolder` makes. */
  onConnection(listener: (socket: Socket) => void): void;
  release(): Promise<void>;
}

const NOBODY_THERE = ["ECONNREFUSED", "ECONNRESET", "ENOENT"];
const isWindows = process.platform === "win32";
const randomName = (): string => randomBytes(6).toString("hex");

/** Windows has no socket files, but a pipe's name can be taken only once. */
const pipeName = (folder: string): string =>
  `\\\\.\\pipe\\sales-crm-${createHash("sha256").update(folder).digest("hex")}`;

/** A socket's path may be about 100 bytes at most, so the folder is reached by a short link. */
async function viaShortPath<Result>(
  folder: string,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const link = join(tmpdir(), `crm-${randomName()}`);
  await symlink(folder, link);
  return work(link).finally(() => rm(link));
}

async function tryToConnect(path: string): Promise<Socket | undefined> {
  const socket = connect(path).on("error", () => {});
  try {
    await once(socket, "connect");
    return socket;
  } catch (error) {
    if (!NOBODY_THERE.includes((error as NodeJS.ErrnoException).code!)) throw error;
    if (!isWindows) await rm(path, { force: true });
  }
}

/**
 * A connection to the process that holds the folder, if one does. Dead sockets are cleared away.
 */
export async function connectToHolder(dataDir: string, own?: string): Promise<Socket | undefined> {
  const folder = await realpath(dataDir);
  if (isWindows) return tryToConnect(pipeName(folder));
  return viaShortPath(folder, async (path) => {
    for (const name of await readdir(path)) {
      if (!name.endsWith(".lock") || name === own) continue;
      const socket = await tryToConnect(join(path, name));
      if (socket) return socket;
    }
  });
}

/** Each comer listens under a name of its own and then looks for others, so two never both win. */
export async function lockFolder(dataDir: string): Promise<FolderLock> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const folder = await realpath(dataDir);
  const name = `${randomName()}.lock`;

  let listener = (socket: Socket): void => void socket.destroy();
  const server = createServer((socket) => listener(socket.on("error", () => {}))).unref();
  const listen = (path: string): Promise<unknown> => once(server.listen(path), "listening");
  const release = async (): Promise<void> => {
    server.close();
    await rm(join(folder, name), { force: true });
  };

  if (isWindows) {
    await listen(pipeName(folder)).catch(() => Promise.reject(new FolderInUse(folder)));
  } else {
    await viaShortPath(folder, (path) => listen(join(path, name)));
    const rival = await connectToHolder(folder, name);
    // A rival that looked in the instant before we listened has cleared our socket away as dead.
    if (rival || !existsSync(join(folder, name))) {
      rival?.destroy();
      await release();
      throw new FolderInUse(folder);
    }
  }
  return { onConnection: (next) => (listener = next), release };
}

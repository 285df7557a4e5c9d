import { onTestFinished } from "vitest";

import { type DatabaseKind, type Storage, createStorage, removeStorage } from "./databases";
import { type Server, type ServerOptions, startServer } from "./server";

/** A server that is closed when the running Vitest test ends. */
export async function serverForTest(options?: ServerOptions): Promise<Server> {
  const server = await startServer(options);
  onTestFinished(() => server.close());
  return server;
}

export async function storageForTest(kind: DatabaseKind = "embedded"): Promise<Storage> {
  const storage = await createStorage(kind);
  onTestFinished(() => removeStorage(storage));
  return storage;
}

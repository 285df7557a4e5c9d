// Only one process can open the embedded database, so a command that finds a server running there
// asks it instead, over the folder's lock: one line of JSON each way.
import { once } from "node:events";
import type { Socket } from "node:net";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

import { CommandError } from "../common/command-error";
import type { Database } from "../db/database";
import type { EmbeddedDriver } from "../db/embedded";
import { withoutQuery } from "../db/failures";
import { FolderInUse, connectToHolder } from "../db/folder-lock";
import { resetPassword } from "../users/administrators";

type Request = { copyTo: string } | { email: string; password: string };

export function answerCommands(embedded: EmbeddedDriver, database: Database): void {
  async function answer(socket: Socket): Promise<void> {
    const lines = createInterface(socket);
    const [line] = (await once(lines, "line")) as [string];
    // Left open, it would raise the error of a command that is interrupted, and end the server.
    lines.close();
    const request = JSON.parse(line) as Request;
    if ("copyTo" in request) await embedded.copyTo(request.copyTo);
    else await resetPassword(database, request.email, request.password);
  }
  embedded.lock.onConnection((socket) => {
    answer(socket).then(
      () => socket.end("{}"),
      (error) => socket.end(JSON.stringify({ failure: (withoutQuery(error) as Error).message })),
    );
  });
}

/** Whether a running server holds the folder, and so has done what was asked. */
export async function askHolder(dataDir: string, request: Request): Promise<boolean> {
  const socket = await connectToHolder(dataDir);
  if (!socket) return false;
  socket.write(`${JSON.stringify(request)}\n`);
  const reply = await text(socket).catch(() => "");
  if (!reply) throw new FolderInUse(dataDir);
  const { failure } = JSON.parse(reply) as { failure?: string };
  if (failure) throw new CommandError(failure);
  return true;
}

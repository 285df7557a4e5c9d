import { once } from "node:events";
import { type RequestListener, type Server, createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import type { INestApplication } from "@nestjs/common";

import { CommandError } from "../common/command-error";
import { createApp } from "../create-app";
import type { Database } from "../db/database";
import { VERSION } from "../version";
import type { Environment } from "./environment";
import { withDatabase } from "./open-database";

/** Longer than a proxy's usual minute, so that it never reuses a connection that we are closing. */
const KEEP_ALIVE_MS = 75_000;

const GRACE_MS = 5_000;

/** Readies the company, and gives the lines to print under the addresses. */
type Prepare = (app: INestApplication, database: Database) => Promise<string[]>;

async function listen(server: Server, { HOST, PORT }: Environment): Promise<string> {
  await once(server.listen(PORT, HOST), "listening").catch((error: NodeJS.ErrnoException) => {
    throw new CommandError(
      error.code === "EADDRINUSE"
        ? `Port ${PORT} is in use. Stop what is using it, or set PORT.`
        : `Cannot listen on ${HOST}, port ${PORT} (${error.code}). Check HOST and PORT.`,
    );
  });
  return `http://${HOST.includes(":") ? `[${HOST}]` : HOST}:${(server.address() as AddressInfo).port}`;
}

/** Requests under way get a moment to finish. */
async function stop(server: Server): Promise<void> {
  const sweeper = setInterval(() => server.closeIdleConnections(), 50);
  await Promise.race([once(server.close(), "close"), sleep(GRACE_MS, undefined, { ref: false })]);
  clearInterval(sweeper);
  server.closeAllConnections();
}

/** Runs the server until it is told to stop. */
export function serve(environment: Environment, prepare: Prepare): Promise<void> {
  return withDatabase(environment, async (database) => {
    const app = await createApp(database);
    // The port is taken first, since a generated password must not be made by a start that then
    // fails. Requests wait until the company is ready.
    const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS });
    const listening = listen(server, environment);
    const ready = listening.then(() => prepare(app, database));
    const handle = app.getHttpAdapter().getInstance() as RequestListener;
    server.on("request", (request, response) =>
      ready.then(
        () => handle(request, response),
        () => {},
      ),
    );
    try {
      const [address, lines] = await Promise.all([listening, ready]);
      const stopped = new Promise((resolve) =>
        process.on("SIGINT", resolve).on("SIGTERM", resolve),
      );
      console.log(
        [
          `Sales CRM ${VERSION} is running at ${address}`,
          `  Admin panel  ${address}/admin/`,
          `  Tablet app   ${address}/app/`,
          `  Data         ${environment.DATABASE_URL ? "PostgreSQL" : environment.DATA_DIR}`,
          ...lines,
        ].join("\n"),
      );
      await stopped;
    } finally {
      await stop(server);
      await app.close();
    }
  });
}

import { once } from "node:events";
import { type AddressInfo, type Socket, connect, createServer } from "node:net";

export interface DatabaseLink {
  /** The same database, by way of this link. */
  url: string;
  /** Drops every connection, and each new one until `mend`. */
  cut(): void;
  mend(): void;
  close(): void;
}

/** A TCP proxy, so that a test can lose a database that other tests are still using. */
export async function linkTo(databaseUrl: string): Promise<DatabaseLink> {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isCut = false;

  const proxy = createServer((near) => {
    if (isCut) return void near.destroy();
    const far = connect(Number(target.port || 5432), target.hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      sockets.add(from.setNoDelay());
      from.on("error", () => {}).on("close", () => (sockets.delete(from), to.destroy()));
      from.pipe(to);
    }
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  const cut = (): void => {
    isCut = true;
    sockets.forEach((socket) => socket.destroy());
  };
  const host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    cut,
    mend: () => void (isCut = false),
    close: () => (cut(), void proxy.close()),
  };
}

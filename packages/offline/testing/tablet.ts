import { randomUUID } from "node:crypto";

import {
  type Credentials,
  type Customer,
  type OrderLine,
  type Product,
  type Session,
  type User,
  sessionSchema,
} from "@sales-crm/domain";

import { Engine } from "../src/engine";
import type { Draft } from "../src/orders/draft";
import { aLine } from "./builders";
import { Disk } from "./disk";
import { REP_PASSWORD } from "./fake/office";
import { FakeServer } from "./fake/server";
import { Network, type Transport } from "./network";

export interface TabletOptions {
  disk?: Disk;
  deviceTime?: () => number;
  newId?: () => string;
}

/** The real engine on real SQLite. It syncs only when told to, until `engine.sync.start()`. */
export class TestTablet {
  readonly disk: Disk;
  readonly network: Network;
  /** Replaced by `restart` and `signIn`. */
  engine!: Engine;
  session!: Session;
  /** Milliseconds by which the device's clock is fast. */
  clockError = 0;

  constructor(
    private readonly transport: Transport,
    private readonly credentials: Credentials,
    private readonly options: TabletOptions = {},
  ) {
    this.disk = options.disk ?? new Disk();
    this.network = new Network(transport);
  }

  /** Gets a new token, past any faults, and opens the engine on the same disk. */
  async signIn(): Promise<void> {
    const answer = await this.transport({
      method: "POST",
      path: "/auth/login",
      body: this.credentials,
    });
    this.session = sessionSchema.parse(answer.body);
    await this.restart();
  }

  /** Kills the app, if it is running, and starts it again. */
  async restart(): Promise<void> {
    const { deviceTime = () => Date.now(), newId = randomUUID } = this.options;
    await this.kill();
    this.engine = await Engine.open({
      connection: this.disk.connect(),
      userId: this.session.user.id,
      api: {
        serverUrl: "http://head-office.test",
        token: this.session.token,
        adapter: this.network.adapter,
        retryDelayMs: 0,
      },
      newId,
      deviceTime: () => deviceTime() + this.clockError,
    });
  }

  sync(): Promise<void> {
    return this.engine.sync.now();
  }

  /** Stores the customer's open draft with these lines. A product stands for one case of it. */
  async draft(customerId: string, items: readonly (Product | OrderLine)[]): Promise<Draft> {
    const lines = items.map((item) => ("lineType" in item ? item : aLine(item)));
    const draft = { ...(await this.engine.drafts.openFor(customerId)), lines };
    await this.engine.drafts.save(draft);
    return draft;
  }

  /** Takes an order and presses Send. Returns its id. */
  async send(customerId: string, items: readonly (Product | OrderLine)[]): Promise<string> {
    const draft = await this.draft(customerId, items);
    await this.engine.drafts.send(draft);
    return draft.id;
  }

  async close(): Promise<void> {
    await this.kill();
    this.disk.destroy();
  }

  private async kill(): Promise<void> {
    this.disk.crash();
    await this.engine?.sync.stop();
  }
}

export interface SignedInTablet {
  server: FakeServer;
  rep: User;
  tablet: TestTablet;
  /** `tablet.engine` as it is now: a restart replaces it. */
  engine: Engine;
  products: Product[];
  customers: Customer[];
}

interface SignedInOptions extends TabletOptions {
  server?: FakeServer;
  rep?: User;
  /** What head office adds before the first sync: a count, or the fields of each. */
  products?: number | Partial<Product>[];
  customers?: number | Partial<Customer>[];
}

const each = <Fields>(wanted: number | Fields[]): (Fields | undefined)[] =>
  typeof wanted === "number" ? Array.from({ length: wanted }) : wanted;

/** A rep's tablet after its first sync. A new server gets three products and three customers. */
export async function signedInTablet(options: SignedInOptions = {}): Promise<SignedInTablet> {
  const { server = new FakeServer(options.deviceTime), rep = server.office.addRep() } = options;
  const usual = options.server ? 0 : 3;
  const products = each(options.products ?? usual).map((fields) =>
    server.office.addProduct(fields),
  );
  const customers = each(options.customers ?? usual).map((fields) =>
    server.office.addCustomer({ territoryId: rep.territoryId!, ...fields }),
  );
  const credentials = { email: rep.email, password: REP_PASSWORD };
  const tablet = new TestTablet(server.transport, credentials, {
    deviceTime: server.time,
    ...options,
  });
  await tablet.signIn();
  await tablet.sync();
  return { server, rep, tablet, engine: tablet.engine, products, customers };
}

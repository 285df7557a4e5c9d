import { ApiClient, type ApiOptions } from "./api/api-client";
import { Products } from "./catalogue/products";
import { Calls } from "./calls/calls";
import { Clock } from "./clock";
import type { Context } from "./context";
import { Customers } from "./customers/customers";
import type { SqlConnection } from "./database/connection";
import { LocalDatabase } from "./database/local-database";
import { migrate } from "./database/migrate";
import { migrations } from "./database/migrations";
import { Diary } from "./journeys/diary";
import { Journeys } from "./journeys/journeys";
import { Drafts } from "./orders/drafts";
import { Orders } from "./orders/orders";
import { Outbox } from "./outbox/outbox";
import type { PictureSource } from "./pictures/picture-cache";
import { pictureSource } from "./pictures/picture-source";
import { Profiles } from "./profiles/profiles";
import { Company } from "./records/company";
import { Reports } from "./reports/reports";
import { Surveys } from "./surveys/surveys";
import { type PullState, readPullState } from "./sync/pull-state";
import { Sync } from "./sync/sync";

export interface EngineOptions {
  /** The database of this user alone. */
  connection: SqlConnection;
  userId: string;
  api: ApiOptions;
  newId: () => string;
  deviceTime: () => number;
}

/** One signed-in rep's data and its way to head office. A new token takes a new engine. */
export class Engine {
  readonly clock: Clock;
  readonly newId: () => string;
  /** Tells, after each commit, which topics it changed. Returns the function that unsubscribes. */
  readonly subscribe: LocalDatabase["changes"]["subscribe"];
  readonly sync: Sync;
  readonly outbox: Outbox;
  readonly company: Company;
  readonly customers: Customers;
  readonly products: Products;
  readonly drafts: Drafts;
  readonly orders: Orders;
  readonly journeys: Journeys;
  readonly diary: Diary;
  readonly calls: Calls;
  readonly profiles: Profiles;
  readonly surveys: Surveys;
  readonly reports: Reports;
  readonly pictureSource: PictureSource;

  /** Touches no network: that begins with `sync.start()` or `sync.now()`. */
  static async open(options: EngineOptions): Promise<Engine> {
    await migrate(options.connection, migrations);
    const database = new LocalDatabase(options.connection);
    return new Engine(database, await database.read(readPullState), options);
  }

  private constructor(
    private readonly database: LocalDatabase,
    pullState: PullState,
    { userId, api, newId, deviceTime }: EngineOptions,
  ) {
    const clock = new Clock(deviceTime, pullState.clockOffset);
    const context: Context = {
      database,
      clock,
      userId,
      newId,
      requestSync: () => this.sync.request(),
    };
    this.clock = clock;
    this.newId = newId;
    this.subscribe = database.changes.subscribe;
    const client = new ApiClient(api);
    this.sync = new Sync(context, client, pullState);
    this.pictureSource = pictureSource(database, client);
    this.outbox = new Outbox(context);
    this.company = new Company(context);
    this.customers = new Customers(context);
    this.products = new Products(context);
    this.drafts = new Drafts(context);
    this.orders = new Orders(context);
    this.journeys = new Journeys(context);
    this.diary = new Diary(context);
    this.calls = new Calls(context);
    this.profiles = new Profiles(context);
    this.surveys = new Surveys(context);
    this.reports = new Reports(context);
  }

  async close(): Promise<void> {
    await this.sync.stop();
    await this.database.close();
  }
}

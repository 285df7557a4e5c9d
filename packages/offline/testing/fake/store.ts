import {
  type Collection,
  type Instant,
  type OrderFlag,
  type RecordOf,
  collections,
} from "@sales-crm/domain";

export interface Row<Name extends Collection> {
  record: RecordOf<Name>;
  changedAt: number;
  /** A deleted row stays, as on the real server, since an order may still name it. */
  deleted?: boolean;
  /** Of a customer or a rep: every territory that it has been in, in order. */
  territories?: readonly (string | null)[];
  /** Of a profile question. */
  pastAnswers?: readonly string[];
  /** Of an order. */
  flags?: readonly OrderFlag["code"][];
  /** The stamps of the edits that it took, before any correction. */
  postedStamps?: readonly Instant[];
}

type Tables = { [Name in Collection]: Map<string, Row<Name>> };

export interface Backup {
  tables: Tables;
  /** A user's id by token. */
  tokens: Map<string, string>;
}

const tablesOf = (rows: (name: Collection) => Iterable<[string, unknown]>): Tables =>
  Object.fromEntries(collections.map((name) => [name, new Map(rows(name))])) as Tables;

const copyOf = ({ tables, tokens }: Backup): Backup => ({
  tables: tablesOf((name) => tables[name]),
  tokens: new Map(tokens),
});

/** The fake's data. Rows are replaced and never changed, so a backup need only copy the maps. */
export class Store {
  data: Backup = { tables: tablesOf(() => []), tokens: new Map() };
  restores = 0;
  private lastStamp = 0;

  constructor(private readonly time: () => number) {}

  now(): Instant {
    return new Date(this.time()).toISOString();
  }

  /** Later than every change so far, and earlier than every change to come. */
  cursor(): Instant {
    return new Date(this.stamp()).toISOString();
  }

  row<Name extends Collection>(name: Name, key: string): Row<Name> | undefined {
    return this.data.tables[name].get(key);
  }

  rows<Name extends Collection>(name: Name): [key: string, row: Row<Name>][] {
    return [...this.data.tables[name]];
  }

  /** All but the deleted. */
  list<Name extends Collection>(name: Name): RecordOf<Name>[] {
    return this.rows(name).flatMap(([, row]) => (row.deleted ? [] : [row.record]));
  }

  /** With no changes it only stamps the row again, so that the next pull carries it. */
  put<Name extends Collection>(name: Name, key: string, changes: Partial<Row<Name>> = {}): void {
    const row = { ...this.row(name, key), ...changes, changedAt: this.stamp() } as Row<Name>;
    if ("territoryId" in row.record && row.territories?.at(-1) !== row.record.territoryId) {
      row.territories = [...(row.territories ?? []), row.record.territoryId];
    }
    this.data.tables[name].set(key, row);
  }

  backup(): Backup {
    return copyOf(this.data);
  }

  restore(backup: Backup): void {
    this.data = copyOf(backup);
    this.restores += 1;
  }

  private stamp(): number {
    return (this.lastStamp = Math.max(this.time(), this.lastStamp + 1));
  }
}

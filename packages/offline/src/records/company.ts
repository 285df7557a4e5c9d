import { type Settings, type Territory, type User, defaultSettings } from "@sales-crm/domain";

import type { Context } from "../context";
import type { Reader } from "../database/local-database";
import { findRecord, selectRecords } from "./store";
import { SETTINGS_KEY } from "./tables";

export const readSettings = async (reader: Reader): Promise<Settings> =>
  (await findRecord(reader, "settings", SETTINGS_KEY)) ?? defaultSettings;

/** What head office has set up and a rep only reads. */
export class Company {
  constructor(private readonly context: Context) {}

  settings(): Promise<Settings> {
    return this.context.database.read(readSettings);
  }

  /** The rep as of the last sync; null before the first. */
  rep(): Promise<User | null> {
    return this.context.database.read((reader) => findRecord(reader, "users", this.context.userId));
  }

  territories(): Promise<Territory[]> {
    return this.context.database.read((reader) => selectRecords(reader, "territories"));
  }
}

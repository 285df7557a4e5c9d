import type { Instant, Money } from "@sales-crm/domain";
import { customType } from "drizzle-orm/pg-core";

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => "timestamp(3) with time zone",
  fromDriver: (text) => new Date(text).toISOString(),
});

/** Whole minor units. */
export const amount = customType<{ data: Money }>({ dataType: () => "bigint" });

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => "bytea",
  fromDriver: (data) => Buffer.from(data.buffer, data.byteOffset, data.byteLength),
});

/**
 * Tablets pull by this column: set it to the stamp of `Database.write` whenever the row changes.
 */
export const synced = { changedAt: instant().notNull() };

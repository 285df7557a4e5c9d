import { z } from "zod";

import { MONEY_TEXT, moneyFromText } from "../money";

type Reader = (value: never) => unknown;

function readMoney(text: string): unknown {
  if (!MONEY_TEXT.test(text)) throw new TypeError(`${text} is no amount of money`);
  return moneyFromText(text);
}

/** Reads, in place, the money in a value of this schema. Null if it holds none. */
function moneyReader(schema: z.core.$ZodType): Reader | null {
  // Money is the one thing whose form differs on the wire.
  if (schema instanceof z.ZodCodec) return readMoney;
  if (schema instanceof z.ZodArray) {
    const read = moneyReader(schema.element);
    return read && ((items: never[]) => items.map(read));
  }
  const fields = Object.entries(schema instanceof z.ZodObject ? schema.shape : {}).flatMap(
    ([name, field]) => {
      const read = moneyReader(field);
      return read ? [{ name, read }] : [];
    },
  );
  if (fields.length === 0) return null;
  return (record: Record<string, unknown>) => {
    for (const { name, read } of fields) record[name] = read(record[name] as never);
    return record;
  };
}

/**
 * A list of records that the server checked when it stored them. Only their money is read and
 * checked here: a second look at a catalogue's every field takes longer than storing it.
 */
export function uncheckedList(record: z.ZodType): z.ZodType {
  const read = moneyReader(z.array(record));
  return z
    .custom<unknown[]>(Array.isArray)
    .transform((records, { issues }) => {
      try {
        return read ? read(records as never) : records;
      } catch (error) {
        issues.push({ code: "custom", message: String(error), input: records });
        return z.NEVER;
      }
    })
    .default([]);
}

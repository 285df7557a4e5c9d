import { sessionSchema } from "@sales-crm/domain";
import { z } from "zod";

import { secrets } from "@/lib/device/secrets";

const KEY = "session";

/** The address is kept with the token, so that a token only ever goes to the server that gave it. */
const storedSessionSchema = sessionSchema.extend({ serverUrl: z.string() });
export type StoredSession = z.output<typeof storedSessionSchema>;

/** Throws if the secure store fails, or holds something that is not a session. */
export async function readSession(): Promise<StoredSession | null> {
  const json = await secrets.read(KEY);
  return json === null ? null : storedSessionSchema.parse(JSON.parse(json));
}

export const storeSession = (session: StoredSession): Promise<void> =>
  secrets.write(KEY, JSON.stringify(session));

export const forgetSession = (): Promise<void> => secrets.remove(KEY);

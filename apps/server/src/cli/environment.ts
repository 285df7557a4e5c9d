import { resolve } from "node:path";

import { emailField, passwordField } from "@sales-crm/domain";
import { z } from "zod";

import { CommandError } from "../common/command-error";

const PORT_RANGE = "Must be a whole number from 0 to 65535";

const environmentSchema = z.object({
  PORT: z.coerce
    .number(PORT_RANGE)
    .int(PORT_RANGE)
    .min(0, PORT_RANGE)
    .max(65_535, PORT_RANGE)
    .default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().transform((folder) => resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "Must look like postgres://user:password@host:5432/database")
    .optional(),
  ADMIN_EMAIL: emailField.toLowerCase().default("admin@example.com"),
  ADMIN_PASSWORD: passwordField.optional(),
});
export type Environment = z.output<typeof environmentSchema>;

/**
 * An empty variable counts as unset. Values stay out of the message, since two of them are secret.
 */
export function readEnvironment(variables = process.env, defaultDataDir = "data"): Environment {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim()));
  const result = environmentSchema.safeParse({ DATA_DIR: defaultDataDir, ...given });
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join()}: ${message}`);
  throw new CommandError(faults.join("\n"));
}

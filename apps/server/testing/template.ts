// Making an embedded database takes seconds, so one is made for the whole run and each suite copies
// it.
import type { TestProject } from "vitest/node";

import { createStorage, removeStorage } from "../../../e2e/support/databases";
import { withDatabase } from "../src/cli/open-database";

declare module "vitest" {
  interface ProvidedContext {
    templateDir: string;
  }
}

export default async function setup(project: TestProject): Promise<() => Promise<void>> {
  const storage = await createStorage("embedded");
  await withDatabase(storage, async () => {});
  project.provide("templateDir", storage.DATA_DIR);
  return () => removeStorage(storage);
}

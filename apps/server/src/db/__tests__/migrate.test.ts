import { expect, it } from "vitest";

import { describeServer } from "../../../testing/harness";
import { SCHEMA_VERSION, migrate } from "../migrate";
import * as schema from "../schema";

describeServer("migrations", (t) => {
  it("make every table and column that the code knows", async () => {
    for (const table of Object.values(schema)) {
      await expect(t.database.orm.select().from(table)).resolves.toBeInstanceOf(Array);
    }
  });

  it("refuse a database from a newer version", async () => {
    await t.database.orm.execute(`insert into migrations values (${SCHEMA_VERSION + 1})`);
    await expect(t.database.transaction(migrate)).rejects.toThrow("newer Sales CRM");
  });
});

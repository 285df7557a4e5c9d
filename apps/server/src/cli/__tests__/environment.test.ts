import { resolve } from "node:path";

import { expect, it } from "vitest";

import { readEnvironment } from "../environment";

it("listens on this machine alone unless told otherwise, and takes an empty setting as unset", () => {
  expect(readEnvironment({ PORT: "", DATABASE_URL: " " })).toEqual({
    PORT: 3000,
    HOST: "127.0.0.1",
    DATA_DIR: resolve("data"),
    ADMIN_EMAIL: "admin@example.com",
  });
});

it.each([
  ["PORT", "eighty"],
  ["PORT", "70000"],
  ["DATABASE_URL", "mysql://user:secret@host/crm"],
  ["ADMIN_EMAIL", "nobody"],
  ["ADMIN_PASSWORD", "secret"],
])("names a bad %s without showing it", (name, value) => {
  expect(() => readEnvironment({ [name]: value })).toThrow(new RegExp(`^${name}: (?!.*${value})`));
});

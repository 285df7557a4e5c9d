import { mkdirSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { beforeAll, expect, it } from "vitest";

import { describeServer } from "../../../testing/harness";

const FILES = {
  "admin/index.html": "panel",
  "admin/404.html": "not in the panel",
  "admin/_next/static/chunk.js": "chunk",
  "app/index.html": "tablet",
  "app/sw.js": "worker",
  "app/_expo/static/js/entry.js": "entry ".repeat(1000),
};

describeServer("what a browser gets", (t) => {
  const get = (path) => t.stranger.request("GET", path);
  const headerOf = async (path, name) => (await get(path)).headers.get(name);

  beforeAll(() => {
    for (const [name, content] of Object.entries(FILES)) {
      const path = join(t.storage.DATA_DIR, name);
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, content);
    }
  });

  it("leads to the panel, and into the service worker's scope", async () => {
    expect(await headerOf("/", "location")).toBe("/admin/");
    expect(await headerOf("/app", "location")).toBe("/app/");
  });

  it("answers any of the app's routes with its page, but not a missing file", async () => {
    expect(await get("/app/customers/1/pad")).toMatchObject({ status: 200, body: "tablet" });
    expect((await get("/app/missing.js")).status).toBe(404);
    expect(await get("/admin/missing/")).toMatchObject({ status: 404, body: "not in the panel" });
    expect((await get("/app/..%2Fadmin/index.html")).status).toBe(404);
  });

  it("caches hashed files for good, checks pages and the worker, and keeps no data", async () => {
    expect(await headerOf("/app/_expo/static/js/entry.js", "cache-control")).toContain("immutable");
    expect(await headerOf("/admin/_next/static/chunk.js", "cache-control")).toContain("immutable");
    for (const path of ["/app/", "/app/sw.js", "/app/outbox", "/admin/"]) {
      expect(await headerOf(path, "cache-control")).toBe("no-cache");
    }
    expect(await headerOf("/sync", "cache-control")).toBe("no-store");
  });

  it("compresses", async () => {
    expect(await headerOf("/app/_expo/static/js/entry.js", "content-encoding")).toMatch(/gzip|br/);
  });

  it("sends security headers that also work over plain HTTP", async () => {
    for (const path of ["/admin/", "/sync"]) {
      const headers = Object.fromEntries((await get(path)).headers);
      expect(headers).toMatchObject({
        "x-content-type-options": "nosniff",
        "x-frame-options": "DENY",
        "referrer-policy": "no-referrer",
      });
      expect(headers["content-security-policy"]).toContain("default-src 'self'");
      expect(headers["content-security-policy"]).not.toContain("upgrade-insecure-requests");
      expect(headers["x-powered-by"]).toBeUndefined();
    }
  });

  it("describes the API from the shared schemas, with money as text", async () => {
    const { paths } = await t.stranger.get("/openapi.json");
    const json = ({ content }) => content["application/json"].schema;

    expect(json(paths["/orders"].post.requestBody).properties).toMatchObject({
      total: { type: "string" },
      lines: { maxItems: 1000 },
    });
    expect(json(paths["/office/products/{id}"].get.responses[200]).properties.casePrice.type).toBe(
      "string",
    );
    expect(json(paths["/sync"].get.responses.default).required).toEqual(["error"]);
    expect(paths["/sync"].get.parameters.map(({ name }) => name)).toEqual(["since", "page"]);
    expect(paths["/health"].get.security).toEqual([{}]);
  });
});

import sharp from "sharp";
import { expect, it } from "vitest";

import { fileForm } from "../support/api";
import { createCompany, productsCsv } from "../support/company";
import { databaseKinds } from "../support/server";
import { serverForTest } from "../support/test-server";

it.each(databaseKinds)(
  "%s: takes the largest import, and refuses files past a limit, within a capped heap",
  async (database) => {
    const server = await serverForTest({
      database,
      env: { NODE_OPTIONS: "--max-old-space-size=512" },
    });
    const { office, products } = await createCompany(server, { products: 1 });
    const [imports, picture] = [
      "/office/imports/products",
      `/office/products/${products[0].id}/picture`,
    ];
    const vast = sharp({
      create: { width: 10_000, height: 10_000, channels: 3, background: "white" },
    });
    const files = [
      [imports, Buffer.alloc(51 * 2 ** 20, "a"), "50 MB"],
      [imports, productsCsv(200_001), "200,000 rows"],
      [imports, `SKU,Name\n${"1,a\n".repeat(12_000_000)}`, /200,000 rows|cells/],
      [imports, `SKU,Name\n${",".repeat(45_000_000)}`, "cells"],
      [picture, Buffer.alloc(16 * 2 ** 20), "15 MB"],
      [picture, await vast.png().toBuffer(), "50 megapixels"],
    ];
    for (const [path, content, limit] of files) {
      const { body } = await office.request("POST", path, fileForm("file", content));
      expect(body.error.message).toMatch(limit);
    }
    expect((await office.get("/office/products")).total).toBe(1);
    expect(await office.importFile("products", productsCsv(200_000))).toMatchObject({
      created: 199_999,
      unchanged: 1,
    });
  },
);

import { expect, it, onTestFinished, vi } from "vitest";

import { signedInTablet } from "../../../testing";
import { keepPictures } from "../keep-pictures";

const WEBP = Uint8Array.from(Buffer.from("RIFF\x08\0\0\0WEBPdata", "latin1"));

async function tabletWithPictures(products) {
  const world = await signedInTablet({ products });
  onTestFinished(() => world.tablet.close());
  const files = new Set();
  const download = vi.spyOn(world.engine.pictureSource, "download").mockResolvedValue(WEBP);
  const cache = keepPictures(world.engine, {
    list: async () => [...files],
    has: async (name) => files.has(name),
    save: async (name) => void files.add(name),
    remove: async (name) => void files.delete(name),
  });
  return { ...world, files, download, cache };
}

const pictured = (count) =>
  Array.from({ length: count }, (_, n) => ({ imageUrl: `/pictures/p${n}.webp` }));

it("wants the pictures of every product on sale, however many", async () => {
  const others = [{ imageUrl: null }, { imageUrl: "/pictures/old.webp", active: false }];
  const { engine } = await tabletWithPictures([...others, ...pictured(2_500)]);
  const wanted = await engine.pictureSource.imageUrls();
  expect(wanted.sort()).toEqual(
    pictured(2_500)
      .map(({ imageUrl }) => imageUrl)
      .sort(),
  );
});

it("follows a changed picture at the next sync", async () => {
  const { server, tablet, products, files } = await tabletWithPictures(pictured(1));
  await tablet.sync();
  await vi.waitFor(() => expect(files.size).toBe(2));
  server.office.updateProduct(products[0].id, { imageUrl: "/pictures/new.webp" });
  await tablet.sync();
  await vi.waitFor(() => expect([...files]).toEqual(["new-thumbnail.webp", "new.webp"]));
});

it("delivers an order while downloads hang, and starts no more until it has gone", async () => {
  const { server, tablet, products, customers, files, download, cache } = await tabletWithPictures(
    pictured(10),
  );
  const arrivals = [];
  download.mockImplementation(() => new Promise((arrive) => arrivals.push(arrive)));
  await tablet.sync();
  await vi.waitFor(() => expect(arrivals).toHaveLength(3));

  await tablet.send(customers[0].id, [products[0]]);
  const receipt = tablet.network.hold("/orders");
  const round = tablet.sync();
  await receipt.reached;
  expect(server.list("orders")).toHaveLength(1);
  arrivals.forEach((arrive) => arrive(WEBP));
  await vi.waitFor(() => expect(cache.progress.fetching).toBe(false));
  expect(download).toHaveBeenCalledTimes(3);

  download.mockResolvedValue(WEBP);
  receipt.release();
  await round;
  await vi.waitFor(() => expect(files.size).toBe(20));
});

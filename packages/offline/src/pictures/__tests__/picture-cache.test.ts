import { describe, expect, it, vi } from "vitest";

import { PictureCache } from "../picture-cache";

function webp(length = 40) {
  const bytes = new Uint8Array(length);
  bytes.set(Buffer.from("RIFF....WEBP"));
  new DataView(bytes.buffer).setUint32(4, length - 8, true);
  return bytes;
}

const urlsOf = (count) => Array.from({ length: count }, (_, n) => `/pictures/p${n}.webp`);

function setUp(imageUrls, files = new Map()) {
  const folder = {
    list: vi.fn(async () => [...files.keys()]),
    has: vi.fn(async (name) => files.has(name)),
    save: vi.fn(async (name, bytes) => void files.set(name, bytes)),
    remove: async (name) => void files.delete(name),
  };
  const source = { imageUrls: async () => imageUrls, download: vi.fn(async (_path) => webp()) };
  return { cache: new PictureCache(folder, source), files, folder, source };
}

describe("the picture cache", () => {
  it("fetches every thumbnail before any slide, and a shared picture once", async () => {
    const { cache, source } = setUp([...urlsOf(2), "/pictures/p0.webp"]);
    await cache.refresh();
    expect(source.download.mock.calls.flat()).toEqual([
      "/pictures/p0-thumbnail.webp",
      "/pictures/p1-thumbnail.webp",
      "/pictures/p0.webp",
      "/pictures/p1.webp",
    ]);
  });

  it("counts down what is missing", async () => {
    const { cache } = setUp(urlsOf(2));
    const missing = new Set();
    cache.subscribe(() => cache.progress.fetching && missing.add(cache.progress.missing));
    await cache.refresh();
    expect([...missing]).toEqual([4, 3, 2, 1, 0]);
    expect(cache.progress).toEqual({ wanted: 4, missing: 0, fetching: false });
  });

  it("shows earlier downloads without a request, a thumbnail standing in for its slide", async () => {
    const { cache, source } = setUp(urlsOf(2), new Map([["p0-thumbnail.webp", webp()]]));
    await cache.open();
    expect(cache.nameToShow("/pictures/p0.webp", "slide")).toBe("p0-thumbnail.webp");
    expect(cache.nameToShow("/pictures/p1.webp", "thumbnail")).toBeNull();
    expect(source.download).not.toHaveBeenCalled();
  });

  it("runs three downloads at a time, starts none while paused, and resumes", async () => {
    const { cache, source, files } = setUp(urlsOf(10));
    const arrivals = [];
    source.download.mockImplementation(() => new Promise((arrive) => arrivals.push(arrive)));
    const refreshed = cache.refresh();
    await vi.waitFor(() => expect(arrivals).toHaveLength(3));
    cache.pause();
    arrivals.forEach((arrive) => arrive(webp()));
    await refreshed;
    expect(files.size).toBe(3);

    source.download.mockResolvedValue(webp());
    await cache.refresh();
    expect(files.size).toBe(20);
    expect(source.download).toHaveBeenCalledTimes(20);
  });

  it.each([
    ["a Wi-Fi login page", async () => new TextEncoder().encode("<html>Please log in</html>")],
    ["a cut download", async () => webp().subarray(0, 30)],
    ["an empty reply", async () => new Uint8Array()],
    ["no answer", () => Promise.reject(new Error("timeout"))],
  ])("stores nothing of %s, soon gives up, and tries at the next sync", async (_, download) => {
    const { cache, source, files } = setUp(urlsOf(100));
    source.download.mockImplementation(download);
    await cache.refresh();
    expect(files.size).toBe(0);
    expect(source.download.mock.calls.length).toBeLessThan(10);

    source.download.mockResolvedValue(webp());
    await cache.refresh();
    expect(files.size).toBe(200);
  });

  it("goes on past pictures that the server does not have", async () => {
    const { cache, source } = setUp(urlsOf(20));
    source.download.mockImplementation(async (path) => (path.includes("p19") ? webp() : null));
    await cache.refresh();
    expect(cache.nameToShow("/pictures/p19.webp", "slide")).toBe("p19.webp");
  });

  it("counts nothing as stored when the disk is full", async () => {
    const { cache, folder } = setUp(urlsOf(1));
    folder.save.mockRejectedValue(new Error("No space left"));
    await cache.refresh();
    expect(cache.progress).toEqual({ wanted: 2, missing: 2, fetching: false });
  });

  it("fetches again what the system cleared", async () => {
    const { cache, files } = setUp(urlsOf(50));
    await cache.refresh();
    files.clear();
    await cache.refresh();
    expect(files.size).toBe(100);
  });

  it("stops offering a file that could not be shown, and fetches it again", async () => {
    const { cache, files } = setUp(urlsOf(50));
    await cache.refresh();
    files.set("p40-thumbnail.webp", new Uint8Array());
    cache.lost("p40-thumbnail.webp");
    expect(cache.nameToShow("/pictures/p40.webp", "thumbnail")).toBeNull();
    await cache.refresh();
    expect(files.get("p40-thumbnail.webp")).toEqual(webp());
    expect(cache.nameToShow("/pictures/p40.webp", "thumbnail")).toBe("p40-thumbnail.webp");
  });

  it("looks at only a few files when nothing is new", async () => {
    const { cache, folder } = setUp(urlsOf(1000));
    await cache.refresh();
    await cache.refresh();
    expect(folder.list).toHaveBeenCalledTimes(1);
    expect(folder.has).toHaveBeenCalledTimes(8);
  });

  it("removes what no product uses any more", async () => {
    const imageUrls = urlsOf(1);
    const { cache, files } = setUp(imageUrls, new Map([["p0.webp.part", webp()]]));
    await cache.refresh();
    imageUrls[0] = "/pictures/new.webp";
    cache.catalogueChanged();
    await cache.refresh();
    expect([...files.keys()]).toEqual(["new-thumbnail.webp", "new.webp"]);
  });

  it("ignores an address outside the server's pictures", async () => {
    const { cache, source } = setUp(["/pictures/../a.webp", "//example.invalid/pictures/a.webp"]);
    await cache.refresh();
    expect(source.download).not.toHaveBeenCalled();
  });
});

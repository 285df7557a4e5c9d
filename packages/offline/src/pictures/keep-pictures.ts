import type { Engine } from "../engine";
import { PictureCache } from "./picture-cache";
import type { PictureFolder } from "./picture-files";

/** A cache that follows the engine: it fills after each sync, and stands aside for new work. */
export function keepPictures(engine: Engine, folder: PictureFolder): PictureCache {
  const cache = new PictureCache(folder, engine.pictureSource);
  void cache.open();
  engine.subscribe((topics) => {
    if (topics.has("products")) cache.catalogueChanged();
    if (topics.has("outbox")) cache.pause();
  });
  engine.sync.statusChanges.subscribe(({ running, ready, connection, unauthorised }) => {
    if (!running && ready && connection === "online" && !unauthorised) void cache.refresh();
  });
  return cache;
}

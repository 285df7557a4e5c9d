import type { ApiClient } from "../api/api-client";
import type { LocalDatabase } from "../database/local-database";
import type { PictureSource } from "./picture-cache";

/** Few enough that a Send never waits long for its turn at the database. */
const PRODUCTS_PER_READ = 2_000;

export const pictureSource = (database: LocalDatabase, api: ApiClient): PictureSource => ({
  download: (path) => api.download(path),

  async imageUrls() {
    const urls: string[] = [];
    for (let after: number | null = 0; after !== null;) {
      const [batch]: { last: number | null; urls: string }[] = await database.read((reader) =>
        reader.query(
          `SELECT max(rowid) AS last, json_group_array(url) FILTER (WHERE active AND url NOT NULL) AS urls
           FROM (
             SELECT rowid, data ->> 'imageUrl' AS url, data ->> 'active' AS active
             FROM products WHERE rowid > ? ORDER BY rowid LIMIT ${PRODUCTS_PER_READ}
           )`,
          after,
        ),
      );
      urls.push(...(JSON.parse(batch!.urls) as string[]));
      after = batch!.last;
    }
    return urls;
  },
});

import { del, get, set } from "idb-keyval";

import type { secrets as nativeSecrets } from "./secrets";

/** IndexedDB, because a browser that is killed loses its latest writes to localStorage. */
export const secrets: typeof nativeSecrets = {
  read: async (key) => (await get<string>(key)) ?? null,
  write: set,
  remove: del,
};

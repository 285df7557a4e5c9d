import type { PictureFolder } from "@sales-crm/offline";
import { useEffect, useReducer } from "react";

const PREFIX = "pictures-";
const KEY_PATH = "/stored-pictures/";

/** A cache for each first letter, because Chromium refuses to list a very large one. */
const cacheName = (name: string): string => PREFIX + name.charAt(0);

const read = (name: string): Promise<Response | undefined> =>
  caches.match(KEY_PATH + name, { cacheName: cacheName(name) });

export const pictureFolder: PictureFolder = {
  async list() {
    const ours = (await caches.keys()).filter((cache) => cache.startsWith(PREFIX));
    const keys = await Promise.all(ours.map(async (cache) => (await caches.open(cache)).keys()));
    return keys.flat().map(({ url }) => url.slice(url.lastIndexOf("/") + 1));
  },
  has: async (name) => (await read(name)) !== undefined,
  async save(name, bytes) {
    const response = new Response(bytes, { headers: { "Content-Type": "image/webp" } });
    await (await caches.open(cacheName(name))).put(KEY_PATH + name, response);
  },
  async remove(name) {
    await (await caches.open(cacheName(name))).delete(KEY_PATH + name);
  },
};

/** Several screenfuls. An image that is already drawn outlives its address. */
const ADDRESSES_KEPT = 400;

/** From the least to the most recently used. */
const addresses = new Map<string, string>();

function keep(name: string, address: string): void {
  addresses.delete(name);
  addresses.set(name, address);
  for (const [oldest, oldAddress] of addresses) {
    if (addresses.size <= ADDRESSES_KEPT) return;
    addresses.delete(oldest);
    URL.revokeObjectURL(oldAddress);
  }
}

async function load(name: string): Promise<void> {
  const response = await read(name);
  if (!response) throw new Error(`${name} is no longer stored`);
  const blob = await response.blob();
  keep(name, addresses.get(name) ?? URL.createObjectURL(blob));
}

/** The address of a stored picture, once it has been read. */
export function usePictureUri(name: string, onLost: (name: string) => void): string | undefined {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const address = addresses.get(name);
  useEffect(() => {
    if (address) keep(name, address);
    else load(name).then(redraw, () => onLost(name));
  }, [name, address, onLost]);
  return address;
}

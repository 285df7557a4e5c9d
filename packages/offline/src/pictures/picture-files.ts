import { type PictureSize, pictureUrl } from "@sales-crm/domain";

/** Where the pictures lie. It deals in bare names, because an app's folder moves when it is updated. */
export interface PictureFolder {
  list(): Promise<string[]>;
  has(name: string): Promise<boolean>;
  /** Stores the whole file or none of it. */
  save(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  remove(name: string): Promise<void>;
}

const PICTURES_PATH = "/pictures/";

/** Nothing that could lead out of the folder, or to another server. */
const OUR_PICTURE = /^\/pictures\/[\w-]+\.webp$/;

export const pictureName = (imageUrl: string, size: PictureSize): string =>
  pictureUrl(imageUrl, size).slice(PICTURES_PATH.length);

export const picturePath = (name: string): string => PICTURES_PATH + name;

/** Every thumbnail comes before any slide: the order pad needs them, and they are small. */
export function wantedNames(imageUrls: readonly string[]): Set<string> {
  const ours = imageUrls.filter((url) => OUR_PICTURE.test(url));
  return new Set([
    ...ours.map((url) => pictureName(url, "thumbnail")),
    ...ours.map((url) => pictureName(url, "slide")),
  ]);
}

const HEADER_BYTES = 12;

/** A WebP file starts with its kind and its length, which a login page or a cut download lacks. */
export function isWholePicture(bytes: Uint8Array): boolean {
  if (bytes.length <= HEADER_BYTES) return false;
  const tag = (start: number): string => String.fromCharCode(...bytes.subarray(start, start + 4));
  const lengthAfterField = new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true);
  return tag(0) === "RIFF" && tag(8) === "WEBP" && lengthAfterField === bytes.length - 8;
}

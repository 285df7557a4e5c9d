import { createHash } from "node:crypto";

import { limits, pictureUrl } from "@sales-crm/domain";
import sharp, { type ResizeOptions } from "sharp";

import { ApiError } from "../common/api-error";
import type { pictures } from "../db/schema";

export interface RenderedPicture {
  imageUrl: string;
  files: (typeof pictures.$inferInsert)[];
}

const SLIDE_PIXELS = 1200;
const THUMBNAIL_PIXELS = 320;
const FOLDER = "/pictures/";
const WEBP = { quality: 82, effort: 2 };

/** Not SVG, which is a document and can take any time to draw. sharp calls AVIF "heif". */
const FORMATS = ["jpeg", "png", "webp", "gif", "tiff", "heif"];

const within = (pixels: number): ResizeOptions => ({
  width: pixels,
  height: pixels,
  fit: "inside",
  withoutEnlargement: true,
});

/** The names of the slide and its thumbnail. */
export const fileNames = (imageUrl: string): string[] =>
  [imageUrl, pictureUrl(imageUrl, "thumbnail")].map((url) => url.slice(FOLDER.length));

/** Upright, in both sizes, and without the metadata that says where a photo was taken. */
export async function renderPicture(bytes: Buffer, fileName: string): Promise<RenderedPicture> {
  const refuse = (): never => {
    const message = `"${fileName}" is not a picture that can be read. Use JPEG, PNG or WebP`;
    throw new ApiError(422, "invalid_request", message);
  };
  if (bytes.length === 0) refuse();
  const source = sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { format, width, height } = await source.metadata().catch(refuse);
  if (!FORMATS.includes(format)) refuse();
  if (width * height > limits.picturePixels) {
    const message = `A picture can be at most ${limits.picturePixels / 1e6} megapixels, and "${fileName}" is ${width} × ${height}`;
    throw new ApiError(413, "too_large", message);
  }

  const { data, info } = await source
    .resize(within(SLIDE_PIXELS))
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuse);
  const raw = { width: info.width, height: info.height, channels: info.channels };
  const contents = await Promise.all([
    sharp(data, { raw }).webp(WEBP).toBuffer(),
    sharp(data, { raw }).resize(within(THUMBNAIL_PIXELS)).webp(WEBP).toBuffer(),
  ]);
  const hash = createHash("sha256").update(contents[0]).digest("hex").slice(0, 32);
  const imageUrl = `${FOLDER}${hash}.webp`;
  return {
    imageUrl,
    files: fileNames(imageUrl).map((name, index) => ({ name, content: contents[index]! })),
  };
}

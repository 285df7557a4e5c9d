// The part of expo-file-system that the app uses, on a real temporary folder.
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

const newFolder = () => fs.mkdtempSync(join(tmpdir(), "sales-crm-cache-"));

let cachePath: string | undefined;

export const cacheFolder = {
  path: () => (cachePath ??= newFolder()),
  /** As iOS does when the app is updated. */
  move() {
    const from = cacheFolder.path();
    cachePath = newFolder();
    fs.renameSync(from, cachePath);
  },
  /** As the system does when it needs room. */
  empty: () => fs.rmSync(cacheFolder.path(), { recursive: true, force: true }),
};

class Entry {
  readonly path: string;

  constructor(...parts: (string | Entry)[]) {
    this.path = join(...parts.map((part) => (typeof part === "string" ? part : part.path)));
  }

  get exists() {
    return fs.existsSync(this.path);
  }
}

export class Directory extends Entry {
  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }

  create({ idempotent = false } = {}) {
    fs.mkdirSync(this.path, { recursive: idempotent });
  }
}

export class File extends Entry {
  write(bytes: Uint8Array) {
    fs.writeFileSync(this.path, bytes);
  }

  async move(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error("Destination already exists");
    fs.renameSync(this.path, destination.path);
  }

  delete() {
    fs.unlinkSync(this.path);
  }
}

export const Paths = {
  get cache() {
    return new Directory(cacheFolder.path());
  },
};

export const readDirectoryAsync = (uri: string) => fs.promises.readdir(fileURLToPath(uri));

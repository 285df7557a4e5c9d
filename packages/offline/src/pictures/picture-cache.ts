import type { PictureSize } from "@sales-crm/domain";

import { Listeners } from "../listeners";
import {
  type PictureFolder,
  isWholePicture,
  pictureName,
  picturePath,
  wantedNames,
} from "./picture-files";

export interface PictureSource {
  /** Of the products on sale. */
  imageUrls(): Promise<string[]>;
  /** Null when the server has no such picture. Throws when the server cannot be reached. */
  download(path: string): Promise<Uint8Array<ArrayBuffer> | null>;
}

export interface PictureProgress {
  wanted: number;
  missing: number;
  fetching: boolean;
}

/** Under the four to six connections that a platform allows to a host, so one is free for orders. */
const PARALLEL_DOWNLOADS = 3;

/** So many failures in a row mean that the network or the disk is at fault, not the pictures. */
const FAILURES_TO_GIVE_UP = 6;

const SPOT_CHECKS = 8;

/** Keeps the catalogue's pictures on the tablet, and knows without any I/O which ones are there. */
export class PictureCache {
  progress: PictureProgress = { wanted: 0, missing: 0, fetching: false };

  private held = new Set<string>();
  /** Files that could not be shown. One that is still there is damaged, and is fetched anew. */
  private readonly unreadable = new Set<string>();
  private heldAtLastCount: string[] = [];
  private nextSpotCheck = 0;
  private needsFullPass = true;
  private paused = false;
  private work: Promise<void> = Promise.resolve();
  private readonly changes = new Listeners<void>();
  readonly subscribe = this.changes.subscribe;

  constructor(
    private readonly folder: PictureFolder,
    private readonly source: PictureSource,
  ) {}

  /** The file to show, if any. A thumbnail stands in until its slide has arrived. */
  nameToShow(imageUrl: string, size: PictureSize): string | null {
    const name = pictureName(imageUrl, size);
    if (this.held.has(name)) return name;
    return size === "slide" ? this.nameToShow(imageUrl, "thumbnail") : null;
  }

  /** Finds what earlier runs stored. It makes no request. */
  open(): Promise<void> {
    return this.enqueue(() => this.takeStock());
  }

  /** Fetches what is missing and removes what no product uses. Call it after each complete sync. */
  refresh(): Promise<void> {
    this.paused = false;
    return this.enqueue(async () => {
      if (this.paused || !(this.needsFullPass || (await this.hasLostFiles()))) return;
      this.needsFullPass = false;
      await this.takeStock();
      const wanted = wantedNames(await this.source.imageUrls());
      await this.prune(wanted);
      await this.fetchMissing(wanted);
      this.heldAtLastCount = [...this.held];
    });
  }

  /** Starts no more downloads until the next `refresh`, which leaves the network to orders. */
  pause(): void {
    this.paused = true;
  }

  catalogueChanged(): void {
    this.needsFullPass = true;
  }

  /** For a file that could not be shown: the system may clear a cache at any time. */
  readonly lost = (name: string): void => {
    this.needsFullPass = true;
    this.unreadable.add(name);
    if (this.held.delete(name)) this.report({ missing: this.progress.missing + 1 });
  };

  /** Never rejects: pictures are a convenience, and the next sync tries again. */
  private enqueue(job: () => Promise<void>): Promise<void> {
    this.work = this.work.then(job).catch(() => {
      this.needsFullPass = true;
    });
    return this.work;
  }

  private report(changes: Partial<PictureProgress>): void {
    this.progress = { ...this.progress, ...changes };
    this.changes.emit();
  }

  private async takeStock(): Promise<void> {
    const stored = await this.folder.list();
    this.held = new Set(stored.filter((name) => !this.unreadable.has(name)));
    this.changes.emit();
  }

  /** Looks at a few files in turn, so that a sync with nothing new costs the same at any size. */
  private async hasLostFiles(): Promise<boolean> {
    if (this.nextSpotCheck >= this.heldAtLastCount.length) this.nextSpotCheck = 0;
    const sample = this.heldAtLastCount.slice(this.nextSpotCheck, this.nextSpotCheck + SPOT_CHECKS);
    this.nextSpotCheck += SPOT_CHECKS;
    return (await Promise.all(sample.map((name) => this.folder.has(name)))).includes(false);
  }

  private async prune(wanted: Set<string>): Promise<void> {
    for (const name of this.held) {
      if (wanted.has(name)) continue;
      this.held.delete(name);
      await this.folder.remove(name);
    }
  }

  private async fetchMissing(wanted: Set<string>): Promise<void> {
    const missing = [...wanted].filter((name) => !this.held.has(name));
    this.report({ wanted: wanted.size, missing: missing.length, fetching: missing.length > 0 });
    const queue = missing.values();
    let settled = 0;
    let failuresInARow = 0;
    const worker = async (): Promise<void> => {
      for (const name of queue) {
        if (this.paused || failuresInARow >= FAILURES_TO_GIVE_UP) return;
        try {
          await this.fetchOne(name);
          settled += 1;
          failuresInARow = 0;
        } catch {
          failuresInARow += 1;
        }
      }
    };
    await Promise.all(Array.from({ length: PARALLEL_DOWNLOADS }, worker));
    if (settled < missing.length) this.needsFullPass = true;
    this.report({ fetching: false });
  }

  private async fetchOne(name: string): Promise<void> {
    const bytes = await this.source.download(picturePath(name));
    if (bytes === null) return;
    if (!isWholePicture(bytes)) throw new Error(`${name} did not arrive whole`);
    await this.folder.save(name, bytes);
    this.unreadable.delete(name);
    this.held.add(name);
    this.report({ missing: this.progress.missing - 1 });
  }
}

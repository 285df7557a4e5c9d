import { Injectable, type OnModuleDestroy, type OnModuleInit } from "@nestjs/common";
import type {
  ColumnMapping,
  ImportColumns,
  ImportKind,
  ImportProgress,
  ImportResult,
} from "@sales-crm/domain";

import { Chore } from "../common/chore";
import { Database } from "../db/database";
import { checkTerritory } from "../territories/check-territory";
import { enqueueImport, storeDecidedImports } from "./import-queue";
import { matchColumns } from "./match-columns";
import { planImport } from "./plan";
import { readRecords } from "./reading/records";
import { readTable } from "./reading/table";

interface ImportOptions {
  columns?: ColumnMapping;
  /** For new customers. Those that exist stay where they are. */
  territoryId?: string;
  dryRun: boolean;
  skipProblems: boolean;
  progressId?: string;
}

const SAMPLE_ROWS = 5;
const RESUME_EVERY_MS = 30_000;

@Injectable()
export class ImportsService implements OnModuleInit, OnModuleDestroy {
  private readonly progress = new Map<string | undefined, ImportProgress>();
  private readonly resuming = new Chore("Imports", RESUME_EVERY_MS, () =>
    this.inTurn(() => storeDecidedImports(this.database)),
  );
  private turn: Promise<unknown> = Promise.resolve();

  constructor(private readonly database: Database) {}

  async onModuleInit(): Promise<void> {
    await storeDecidedImports(this.database);
    this.resuming.start();
  }

  async onModuleDestroy(): Promise<void> {
    await this.resuming.stop();
    await this.turn;
  }

  columns(kind: ImportKind, file: Buffer): Promise<ImportColumns> {
    return this.inTurn(async () => {
      const table = await readTable(file, kind);
      const { headers, rows } = table;
      const sample = rows
        .slice(0, SAMPLE_ROWS)
        .map(({ cells }) => headers.map((_, index) => String(cells[index] ?? "")));
      return { headers, columns: await matchColumns(this.database.orm, kind, table), sample };
    });
  }

  /** With problems and without `skipProblems`, the result says what would have been stored. */
  run(kind: ImportKind, file: Buffer, options: ImportOptions): Promise<ImportResult> {
    return this.inTurn(() =>
      this.import(kind, file, options).finally(() => this.progress.delete(options.progressId)),
    );
  }

  /** Nothing of nothing before the file has been read, and after the import has ended. */
  progressOf(id: string): ImportProgress {
    return this.progress.get(id) ?? { done: 0, total: 0 };
  }

  private async import(
    kind: ImportKind,
    file: Buffer,
    options: ImportOptions,
  ): Promise<ImportResult> {
    const { columns, territoryId, dryRun, skipProblems, progressId } = options;
    await checkTerritory(this.database.orm, territoryId);
    const read = await readTable(file, kind, columns).then(async (table) =>
      readRecords(kind, table, columns ?? (await matchColumns(this.database.orm, kind, table))),
    );

    const total = read.records.length;
    const report = (done: number): void => void this.progress.set(progressId, { done, total });
    const { batches, ...result } = await planImport(
      this.database.orm,
      kind,
      read.records,
      territoryId,
      (plan, checked) => report(dryRun ? checked : plan.unchanged),
    );
    const problems = read.problems.concat(result.problems).sort((a, b) => a.row - b.row);

    if (!dryRun && (skipProblems || problems.length === 0)) {
      await enqueueImport(this.database, batches);
      let stored = 0;
      await storeDecidedImports(this.database, () => {
        const share = Math.min(1, ++stored / batches.length);
        report(result.unchanged + Math.round((total - result.unchanged) * share));
      });
    }
    return { ...result, problems };
  }

  /** One file at a time: each may take much memory, and must see what the last one stored. */
  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.turn.then(work);
    this.turn = result.then(
      () => {},
      () => {},
    );
    return result;
  }
}

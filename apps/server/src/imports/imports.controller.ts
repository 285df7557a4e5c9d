import { Body, Controller, Get, Param, Post, Query, Res } from "@nestjs/common";
import {
  type ImportColumns,
  type ImportKind,
  type ImportProgress,
  columnMappingSchema,
  countOf,
  errorReplySchema,
  idField,
  importColumnsSchema,
  importProgressSchema,
  importResultSchema,
  limits,
} from "@sales-crm/domain";
import type { Response } from "express";
import { z } from "zod";

import { AdminOnly } from "../common/access";
import { Reply } from "../common/reply";
import { TakesFile, TheFile, type Upload } from "../common/upload";
import { validated } from "../common/validation";
import { ImportsService } from "./imports.service";

const kindSchema = z.enum(["products", "customers"], "Import products or customers");

const jsonText = z.string().transform((text, context) => {
  try {
    return JSON.parse(text) as unknown;
  } catch {
    context.addIssue('Must be JSON such as {"sku":"Item number"}');
    return z.NEVER;
  }
});

/** Strict, so that a misspelt `dryRun` cannot become a real import. */
const formSchema = z.strictObject({
  columns: jsonText.pipe(columnMappingSchema).optional(),
  territoryId: idField.optional(),
  dryRun: z.stringbool().default(false),
  skipProblems: z.stringbool().default(false),
  progressId: z.string().max(100).optional(),
});

const replySchema = importResultSchema.extend(errorReplySchema.partial().shape);

@Controller("office/imports")
@AdminOnly()
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Post(":kind/columns")
  @TakesFile("An import", limits.importBytes)
  @Reply(importColumnsSchema)
  columns(
    @Param("kind", { schema: kindSchema }) kind: ImportKind,
    @TheFile() file: Upload,
  ): Promise<ImportColumns> {
    return this.imports.columns(kind, file.buffer);
  }

  @Post(":kind")
  @TakesFile("An import", limits.importBytes)
  @Reply(replySchema)
  async run(
    @Param("kind", { schema: kindSchema }) kind: ImportKind,
    @TheFile() file: Upload,
    @Body() form: object | undefined,
    @Query() query: object,
    @Res({ passthrough: true }) response: Response,
  ): Promise<z.output<typeof replySchema>> {
    // An option in the address counts too: `?dryRun=true` must never be a real import.
    const options = validated(formSchema, { ...query, ...form });
    const result = await this.imports.run(kind, file.buffer, options);
    const [first] = result.problems;
    if (!first || options.skipProblems) return result;

    response.status(422);
    const count = countOf(result.problems.length, "row has a problem", "rows have problems");
    const message = `${count}, so nothing was stored. Row ${first.row}: ${first.message}`;
    return { ...result, error: { code: "import_problems", message, details: result } };
  }

  @Get("progress/:id")
  @Reply(importProgressSchema)
  progress(@Param("id") id: string): ImportProgress {
    return this.imports.progressOf(id);
  }
}

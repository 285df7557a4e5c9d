import {
  type ColumnMapping,
  type ImportKind,
  type ImportProgress,
  type ImportResult,
  importProgressSchema,
  importResultSchema,
  limits,
} from "@sales-crm/domain";
import { type UseMutationResult, useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { v4 as uuid } from "uuid";

import { get, refresh, upload } from "@/lib/api";

export interface ImportRequest {
  kind: ImportKind;
  file: File;
  columns: ColumnMapping;
  territoryId: string | undefined;
}

interface Choices {
  dryRun: boolean;
  skipProblems: boolean;
}

export interface ImportRun {
  run: UseMutationResult<ImportResult, Error, Choices>;
  progress: ImportProgress | undefined;
}

/** A preview or an import, with how far the server has got. */
export function useImport({ kind, file, columns, territoryId }: ImportRequest): ImportRun {
  const [progressId, setProgressId] = useState<string>();

  const run = useMutation({
    async mutationFn({ dryRun, skipProblems }: Choices) {
      const id = uuid();
      setProgressId(id);
      const reply = await upload(`/office/imports/${kind}`, file, limits.importBytes, {
        columns: JSON.stringify(columns),
        territoryId,
        dryRun: String(dryRun),
        skipProblems: String(skipProblems),
        progressId: id,
      });
      return importResultSchema.parse(reply);
    },
    onSuccess: (_result, { dryRun }) => (dryRun ? undefined : refresh()),
  });

  const { data } = useQuery({
    queryKey: ["import progress", progressId],
    queryFn: () => get(`/office/imports/progress/${progressId}`, importProgressSchema),
    enabled: run.isPending && progressId !== undefined,
    refetchInterval: 400,
  });

  return { run, progress: data?.total ? data : undefined };
}

/** A row can have more than one problem. */
export const problemRows = ({ problems }: ImportResult): number =>
  new Set(problems.map(({ row }) => row)).size;

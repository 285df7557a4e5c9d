"use client";

import {
  type ImportColumns,
  type ImportKind,
  type ImportResult,
  countOf,
  formatCount,
  importColumnsSchema,
  limits,
} from "@sales-crm/domain";
import { useMutation } from "@tanstack/react-query";
import { CircleCheck, FileSpreadsheet } from "lucide-react";
import { type ReactNode, useState } from "react";

import { ButtonLink } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { FileDrop } from "@/components/ui/FileDrop";
import { ErrorNotice } from "@/components/ui/Notice";
import { Page, Section } from "@/components/ui/Page";
import { Progress } from "@/components/ui/Progress";
import { MEGABYTE, upload } from "@/lib/api";
import { useOnlyTerritoryId } from "@/lib/queries";

import { ColumnMatcher } from "./ColumnMatcher";
import { ImportReview } from "./ImportReview";
import { ImportTerritory } from "./ImportTerritory";
import { problemRows } from "./use-import";

const matchedBy: Record<ImportKind, string> = { products: "SKU", customers: "code" };

export const ProductImportPage = (): ReactNode => <ImportPage kind="products" />;
export const CustomerImportPage = (): ReactNode => <ImportPage kind="customers" />;

function ImportPage({ kind }: { kind: ImportKind }): ReactNode {
  const [result, setResult] = useState<ImportResult>();
  const reading = useMutation({
    mutationFn: async (file: File) =>
      importColumnsSchema.parse(
        await upload(`/office/imports/${kind}/columns`, file, limits.importBytes),
      ),
  });
  const file = reading.variables;

  return (
    <Page
      title={`Import ${kind}`}
      subtitle={`Rows are matched by ${matchedBy[kind]}: new ones are added, known ones updated, and nothing is removed.`}
      parent={{ title: kind, href: `/${kind}/` }}
    >
      {result ? (
        <Imported kind={kind} result={result} />
      ) : (
        <>
          <Section
            title="1. Choose a file"
            subtitle={`CSV or Excel (.xlsx) with a row of headers, up to ${limits.importBytes / MEGABYTE} MB.`}
          >
            <div className="space-y-4 px-5 pb-5">
              <FileDrop
                label="Choose a file"
                hint={
                  file?.name ??
                  "Or drop it here. Nothing is stored until you have seen the preview."
                }
                icon={FileSpreadsheet}
                accept=".csv,.tsv,.txt,.xlsx"
                disabled={reading.isPending}
                onChoose={([chosen]) => chosen && reading.mutate(chosen)}
              />
              {reading.isPending && <Progress label="Reading the file" share={undefined} />}
              <ErrorNotice error={reading.error} />
            </div>
          </Section>
          {file && reading.data && (
            <ChosenFile
              key={reading.submittedAt}
              kind={kind}
              file={file}
              found={reading.data}
              onImported={setResult}
            />
          )}
        </>
      )}
    </Page>
  );
}

interface ChosenFileProps {
  kind: ImportKind;
  file: File;
  found: ImportColumns;
  onImported: (result: ImportResult) => void;
}

function ChosenFile({ kind, file, found, onImported }: ChosenFileProps): ReactNode {
  const [columns, setColumns] = useState(found.columns);
  const [chosenTerritory, setChosenTerritory] = useState<{ id: string | undefined }>();
  const onlyTerritoryId = useOnlyTerritoryId();
  const territoryId =
    kind === "products" ? undefined : chosenTerritory ? chosenTerritory.id : onlyTerritoryId;

  return (
    <>
      <Section
        title="2. Check the columns"
        subtitle="We matched them by their headers. A field without a column stays as it is."
      >
        <ColumnMatcher kind={kind} found={found} columns={columns} onChange={setColumns} />
        {kind === "customers" && (
          <ImportTerritory value={territoryId} onChange={(id) => setChosenTerritory({ id })} />
        )}
      </Section>
      {/* The key drops a preview as soon as it no longer shows what would be imported. */}
      <ImportReview
        key={JSON.stringify([columns, territoryId])}
        request={{ kind, file, columns, territoryId }}
        onImported={onImported}
      />
    </>
  );
}

function Imported({ kind, result }: { kind: ImportKind; result: ImportResult }): ReactNode {
  const { created, updated, unchanged, problems } = result;
  const counts = `${formatCount(created)} created, ${formatCount(updated)} updated, ${formatCount(unchanged)} unchanged`;
  const leftOut = problems.length > 0 ? `, ${countOf(problemRows(result), "row")} left out` : "";
  return (
    <div role="status" className="card">
      <EmptyState
        icon={CircleCheck}
        title="Import finished"
        text={`${counts}${leftOut}. Tablets get the changes with their next sync.`}
      >
        <ButtonLink href={`/${kind}/`} look="tinted">
          See the {kind}
        </ButtonLink>
      </EmptyState>
    </div>
  );
}

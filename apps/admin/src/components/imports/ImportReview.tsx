import { type ImportResult, countOf, formatCount } from "@sales-crm/domain";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Figures } from "@/components/ui/Figures";
import { ErrorNotice, Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Page";
import { Progress } from "@/components/ui/Progress";

import { ChangesTable, ProblemsTable } from "./PreviewTables";
import { type ImportRequest, type ImportRun, problemRows, useImport } from "./use-import";

function RunState({ verb, run, progress }: ImportRun & { verb: string }): ReactNode {
  if (!run.isPending) return <ErrorNotice error={run.error} />;
  return (
    <Progress
      label={
        progress
          ? `${verb}: ${formatCount(progress.done)} of ${countOf(progress.total, "row")}`
          : verb
      }
      share={progress && progress.done / progress.total}
    />
  );
}

interface ImportReviewProps {
  request: ImportRequest;
  onImported: (result: ImportResult) => void;
}

export function ImportReview({ request, onImported }: ImportReviewProps): ReactNode {
  const checking = useImport(request);
  const preview = checking.run.data;
  return (
    <Section
      title="3. Preview and import"
      subtitle={!preview && "See what would change before anything is stored."}
    >
      {preview ? (
        <Preview request={request} preview={preview} onImported={onImported} />
      ) : (
        <div className="space-y-4 px-5 pb-5">
          <RunState verb="Checking" {...checking} />
          <Button
            look="primary"
            busy={checking.run.isPending}
            onClick={() => checking.run.mutate({ dryRun: true, skipProblems: true })}
          >
            Preview
          </Button>
        </div>
      )}
    </Section>
  );
}

function Preview({
  request,
  preview,
  onImported,
}: ImportReviewProps & { preview: ImportResult }): ReactNode {
  const importing = useImport(request);
  const [skipProblems, setSkipProblems] = useState(false);
  const faulty = problemRows(preview);
  const changed = preview.created + preview.updated;

  return (
    <>
      <div className="space-y-4 px-5 pb-5">
        <Figures
          className="rounded-xl bg-quiet"
          figures={{
            "To create": formatCount(preview.created),
            "To update": formatCount(preview.updated),
            Unchanged: formatCount(preview.unchanged),
            "With problems": formatCount(faulty),
          }}
        />
        {faulty > 0 && (
          <Notice tone="amber">
            {countOf(faulty, "row has", "rows have")} a problem, listed below. Check the columns, or
            mend the file and choose it again.
          </Notice>
        )}
        {faulty === 0 && changed === 0 && (
          <Notice tone="green">Everything in this file is already here.</Notice>
        )}
        <RunState verb="Importing" {...importing} />
        {changed > 0 && (
          <div className="flex flex-wrap items-center gap-x-5 gap-y-2">
            <Button
              look="primary"
              disabled={faulty > 0 && !skipProblems}
              busy={importing.run.isPending}
              onClick={() =>
                importing.run.mutate({ dryRun: false, skipProblems }, { onSuccess: onImported })
              }
            >
              Import {countOf(changed, "row")}
            </Button>
            {faulty > 0 && (
              <label className="flex min-h-11 cursor-pointer items-center gap-3 font-medium">
                <input
                  type="checkbox"
                  checked={skipProblems}
                  onChange={({ target }) => setSkipProblems(target.checked)}
                />
                Leave out the rows with problems
              </label>
            )}
          </div>
        )}
      </div>
      {faulty > 0 && <ProblemsTable problems={preview.problems} />}
      {changed > 0 && (
        <ChangesTable kind={request.kind} preview={preview.preview} total={changed} />
      )}
    </>
  );
}

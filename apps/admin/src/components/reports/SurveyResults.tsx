import { type QuestionResult, countOf, formatCount, surveyResultSchema } from "@sales-crm/domain";
import type { ReactNode } from "react";

import { Bar } from "@/components/ui/Progress";

import { ReportCard } from "./ReportCard";
import { type ReportProps, useReport } from "./use-report";

function AnswerBars({ text, bars }: QuestionResult): ReactNode {
  const answers = Math.max(
    1,
    bars.reduce((sum, { count }) => sum + count, 0),
  );
  return (
    <figure className="min-w-0">
      <figcaption className="mb-2 font-medium wrap-anywhere">{text}</figcaption>
      <ul className="grid grid-cols-[fit-content(45%)_1fr_auto] gap-x-3 gap-y-1.5">
        {bars.map(({ answer, count }) => (
          <li key={answer} className="col-span-full grid grid-cols-subgrid items-center">
            <span className="text-muted wrap-anywhere">{answer}</span>
            <Bar share={count / answers} />
            <span className="text-right font-semibold tabular-nums">{formatCount(count)}</span>
          </li>
        ))}
      </ul>
    </figure>
  );
}

export function SurveyResults({ scope }: ReportProps): ReactNode {
  const query = useReport("surveys", surveyResultSchema, scope);
  return (
    <ReportCard
      title="Survey results"
      subtitle="Answers in words are in the export below."
      query={query}
      lacking="survey responses"
    >
      {(results) =>
        results.map(({ surveyId, title, responses, questions }) => (
          <article key={surveyId} className="border-t border-line p-5">
            <h3 className="font-bold wrap-anywhere">
              {title}{" "}
              <span className="font-normal text-muted">· {countOf(responses, "response")}</span>
            </h3>
            <div className="mt-3 grid gap-x-10 gap-y-5 md:grid-cols-2">
              {questions.map((question) => (
                <AnswerBars key={question.questionId} {...question} />
              ))}
            </div>
          </article>
        ))
      }
    </ReportCard>
  );
}

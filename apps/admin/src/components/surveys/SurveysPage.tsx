"use client";

import {
  type Day,
  type Survey,
  countOf,
  formatCount,
  isSurveyActive,
  shiftDay,
} from "@sales-crm/domain";
import { ClipboardList } from "lucide-react";
import type { ReactNode } from "react";

import { RecordsPage } from "@/components/records/RecordsPage";
import { Badge } from "@/components/ui/Badge";
import { RowTitle } from "@/components/ui/Table";
import { formatDay, useCompany } from "@/lib/company";

import { blankQuestion, surveyEditor } from "./survey-editor";

function statusOf(survey: Survey, today: Day): ReactNode {
  if (isSurveyActive(survey, today)) return <Badge tone="green">Active</Badge>;
  return today < survey.activeFrom ? (
    <Badge tone="blue">Upcoming</Badge>
  ) : (
    <Badge tone="grey">Ended</Badge>
  );
}

export function SurveysPage(): ReactNode {
  const { today } = useCompany();
  return (
    <RecordsPage
      title="Surveys"
      subtitle="Asked once of each customer. The results are under Reports."
      editor={surveyEditor}
      preset={{ activeFrom: today, activeTo: shiftDay(today, 30), questions: [blankQuestion()] }}
      empty={{
        icon: ClipboardList,
        text: "Find out what customers think of a promotion or a new product.",
      }}
      columns={[
        {
          header: "Survey",
          cell: ({ title, questions }) => (
            <RowTitle detail={countOf(questions.length, "question")}>{title}</RowTitle>
          ),
        },
        {
          header: "Dates",
          from: "medium",
          cell: ({ activeFrom, activeTo }) => `${formatDay(activeFrom)} – ${formatDay(activeTo)}`,
        },
        { header: "Status", cell: (survey) => statusOf(survey, today) },
        {
          header: "Responses",
          from: "small",
          figure: true,
          cell: ({ responseCount }) => formatCount(responseCount),
        },
      ]}
    />
  );
}

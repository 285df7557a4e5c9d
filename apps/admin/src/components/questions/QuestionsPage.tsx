"use client";

import { type ProfileQuestion, profileQuestionInputSchema } from "@sales-crm/domain";
import { ListChecks } from "lucide-react";
import type { ReactNode } from "react";

import { TextField } from "@/components/form/fields";
import type { Editor } from "@/components/records/RecordForm";
import { RecordsPage } from "@/components/records/RecordsPage";
import { RowTitle } from "@/components/ui/Table";
import { useCount } from "@/lib/queries";
import { profileQuestions } from "@/lib/resources";
import { onePerLine, wholeNumber } from "@/lib/typing";

const questionEditor: Editor<ProfileQuestion> = {
  resource: profileQuestions,
  schema: profileQuestionInputSchema,
  blank: { text: "", answers: [], order: 0 },
  deleting: "Reps will no longer be asked it.",
  Fields: () => (
    <>
      <TextField name="text" label="Question" span="twoThirds" />
      <TextField
        name="order"
        label="Position"
        inputMode="numeric"
        typing={wholeNumber}
        span="third"
        hint="Lowest first."
      />
      <TextField
        name="answers"
        label="Answers"
        rows={6}
        typing={onePerLine}
        hint="One on each line. Answers already given keep their wording when you change these."
      />
    </>
  ),
};

export function QuestionsPage(): ReactNode {
  return (
    <RecordsPage
      title="Profile questions"
      subtitle="What reps record about each customer, from a list of answers."
      editor={questionEditor}
      preset={{ order: (useCount(profileQuestions) ?? 0) + 1 }}
      empty={{
        icon: ListChecks,
        text: "Ask what helps you sell, such as the size of the shop or its chiller space.",
      }}
      columns={[
        {
          header: "Question",
          cell: ({ text, answers }) => <RowTitle detail={answers.join(" · ")}>{text}</RowTitle>,
        },
        { header: "Position", figure: true, cell: ({ order }) => order },
      ]}
    />
  );
}

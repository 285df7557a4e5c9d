import {
  type OfficeSurvey,
  type SurveyQuestion,
  countOf,
  surveyInputSchema,
} from "@sales-crm/domain";
import { Plus, X } from "lucide-react";
import type { ReactNode } from "react";
import { useFieldArray, useFormContext, useFormState, useWatch } from "react-hook-form";
import { v4 as uuid } from "uuid";

import { SelectField, TextField } from "@/components/form/fields";
import type { Editor } from "@/components/records/RecordForm";
import { Button, IconButton } from "@/components/ui/Button";
import { ErrorNotice, Notice } from "@/components/ui/Notice";
import { surveys } from "@/lib/resources";
import { onePerLine } from "@/lib/typing";

const typeLabels: Record<SurveyQuestion["type"], string> = {
  choice: "Single choice",
  scale: "Scale from 1 to 5",
  text: "Text",
};

export const blankQuestion = (): SurveyQuestion => ({
  id: uuid(),
  text: "",
  type: "choice",
  options: null,
});

interface QuestionFieldsProps {
  index: number;
  /** The questions that reps may already have answered. */
  answered: readonly SurveyQuestion[];
  onRemove: (() => void) | undefined;
}

function QuestionFields({ index, answered, onRemove }: QuestionFieldsProps): ReactNode {
  const name = `questions.${index}`;
  const question: SurveyQuestion | undefined = useWatch({ name });
  const isAnswered = answered.some(({ id }) => id === question?.id);
  const { setValue } = useFormContext();
  const title = `Question ${index + 1}`;
  return (
    <div
      role="group"
      aria-label={title}
      className="relative col-span-full grid grid-cols-6 gap-4 rounded-2xl bg-quiet p-4"
    >
      <TextField name={`${name}.text`} label={title} span="twoThirds" />
      <SelectField
        name={`${name}.type`}
        label="Type"
        options={typeLabels}
        span="third"
        disabled={isAnswered}
        // Answers that are no longer shown must not be saved, or refuse the survey unseen.
        onChange={() => setValue(`${name}.options`, null)}
      />
      {question?.type === "choice" && (
        <TextField
          name={`${name}.options`}
          label="Answers"
          rows={3}
          typing={onePerLine}
          hint="One on each line."
        />
      )}
      {onRemove && !isAnswered && (
        <IconButton
          label={`Remove question ${index + 1}`}
          icon={X}
          className="absolute top-0 right-0 *:size-4"
          onClick={onRemove}
        />
      )}
    </div>
  );
}

function SurveyFields({ record }: { record: OfficeSurvey | undefined }): ReactNode {
  const { fields, append, remove } = useFieldArray({ name: "questions" });
  const listError = useFormState().errors.questions as { message?: string } | undefined;
  const answered = record?.responseCount ? record.questions : [];
  return (
    <>
      <TextField name="title" label="Title" />
      <TextField name="activeFrom" label="First day" type="date" span="half" />
      <TextField name="activeTo" label="Last day" type="date" span="half" />
      {record && answered.length > 0 && (
        <Notice tone="blue">
          This survey has {countOf(record.responseCount, "response")}, so its questions can be
          reworded but not removed or given another type.
        </Notice>
      )}
      {fields.map((field, index) => (
        <QuestionFields
          key={field.id}
          index={index}
          answered={answered}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {listError?.message && <ErrorNotice error={listError} />}
      <div className="col-span-full">
        <Button look="tinted" icon={Plus} onClick={() => append(blankQuestion())}>
          Add a question
        </Button>
      </div>
    </>
  );
}

export const surveyEditor: Editor<OfficeSurvey> = {
  resource: surveys,
  schema: surveyInputSchema,
  blank: { title: "" },
  Fields: SurveyFields,
  deleting:
    "It leaves the tablets. To end it and keep its results in view, set its last day instead.",
};

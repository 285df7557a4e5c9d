import { zodResolver } from "@hookform/resolvers/zod";
import {
  type Customer,
  type FormAnswer,
  type Survey,
  type SurveyQuestion,
  offeredAnswers,
  surveyFormSchema,
} from "@sales-crm/domain";
import { type ReactNode, useState } from "react";
import { type Control, useController, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { CustomerFormScreen } from "@/components/customer-detail/CustomerFormScreen";
import { Card, Chip, Input, SegmentedControl, Text } from "@/components/ui";
import { space } from "@/lib/design";
import { useEngine } from "@/lib/engine";
import { toast } from "@/stores/prompts";

export function SurveyForm(props: { customer: Customer; survey: Survey }): ReactNode {
  const engine = useEngine();
  // As it was on opening: a sync must not move the questions under answers already given.
  const [survey] = useState(props.survey);
  const form = useForm({
    resolver: zodResolver(surveyFormSchema(survey)),
    defaultValues: { answers: survey.questions.map(() => "") },
  });
  return (
    <CustomerFormScreen
      title={survey.title}
      customer={props.customer}
      form={form}
      saveLabel="Submit"
      save={async ({ answers }) => {
        await engine.surveys.submit(props.customer.id, survey, answers);
        toast("Survey submitted");
      }}
    >
      {survey.questions.map((question, index) => (
        <QuestionCard key={question.id} control={form.control} question={question} index={index} />
      ))}
    </CustomerFormScreen>
  );
}

interface QuestionCardProps {
  control: Control<{ answers: FormAnswer[] }>;
  question: SurveyQuestion;
  index: number;
}

function QuestionCard({ control, question, index }: QuestionCardProps): ReactNode {
  const { field, fieldState } = useController({ control, name: `answers.${index}` });
  const offered = offeredAnswers(question);
  return (
    <Card title={question.text}>
      {question.type === "choice" && (
        <View role="radiogroup" aria-label={question.text} style={styles.choices}>
          {offered.map((answer) => (
            <Chip
              key={answer}
              label={String(answer)}
              selected={answer === field.value}
              onPress={() => field.onChange(answer)}
            />
          ))}
        </View>
      )}
      {question.type === "scale" && (
        <SegmentedControl
          label={question.text}
          segments={offered.map((value) => ({ value, label: String(value), tone: "blue" }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
      {question.type === "text" && (
        <Input
          ref={field.ref}
          aria-label={question.text}
          placeholder="Optional"
          multiline
          invalid={fieldState.invalid}
          value={String(field.value)}
          onChangeText={field.onChange}
        />
      )}
      {fieldState.error && (
        <Text role="alert" variant="caption" tone="red">
          {fieldState.error.message}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});

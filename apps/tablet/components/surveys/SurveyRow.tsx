import { ALREADY_ANSWERED, type Day, countOf } from "@sales-crm/domain";
import type { CustomerSurvey } from "@sales-crm/offline";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Row } from "@/components/ui";
import { longDay } from "@/lib/dates";

interface SurveyRowProps extends CustomerSurvey {
  customerId: string;
  today: Day;
  divided: boolean;
}

export function SurveyRow({
  survey,
  response,
  customerId,
  today,
  divided,
}: SurveyRowProps): ReactNode {
  const pending = `${countOf(survey.questions.length, "question")} · until ${longDay(survey.activeTo, today)}`;
  return (
    <Row
      divided={divided}
      title={survey.title}
      subtitle={response ? ALREADY_ANSWERED : pending}
      onPress={() => router.push(`/customers/${customerId}/survey?survey=${survey.id}`)}
    />
  );
}

import { ALREADY_ANSWERED, type Customer } from "@sales-crm/domain";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RouteCustomer } from "@/components/customer-detail/RouteCustomer";
import { Button, Card, EmptyState, Header, Screen } from "@/components/ui";
import { describeInstant, useToday } from "@/lib/dates";
import { goBack } from "@/lib/navigation";
import { useScreenQuery } from "@/lib/screen-query";

import { SurveyForm } from "./SurveyForm";
import { SurveyRow } from "./SurveyRow";

export function SurveyScreen(): ReactNode {
  return <RouteCustomer>{(customer) => <ActiveSurveys customer={customer} />}</RouteCustomer>;
}

/** The survey that the route names, the only one that is open, or a choice among them. */
function ActiveSurveys({ customer }: { customer: Customer }): ReactNode {
  const params = useLocalSearchParams<{ survey?: string }>();
  const today = useToday();
  const active = useScreenQuery(
    ["active surveys", customer.id, today],
    ["surveys", "surveyResponses"],
    (engine) => engine.surveys.activeFor(customer.id),
  );
  const offered = active?.filter(({ survey }) => (params.survey ?? survey.id) === survey.id);
  const only = offered?.length === 1 ? offered[0] : undefined;
  if (only && !only.response) {
    return <SurveyForm key={only.survey.id} customer={customer} survey={only.survey} />;
  }

  const back = <Button variant="tinted" label="Back to the customer" onPress={goBack} />;
  return (
    <Screen width="form" header={<Header back title="Survey" subtitle={customer.name} />}>
      {offered?.length === 0 && (
        <EmptyState
          icon="clipboard-outline"
          title="No survey is open today"
          message="Surveys from head office show here between their dates."
          action={back}
        />
      )}
      {only?.response && (
        <EmptyState
          icon="checkmark-circle-outline"
          tone="green"
          title={ALREADY_ANSWERED}
          message={`${only.survey.title} · ${describeInstant(only.response.submittedAt, today)}`}
          action={back}
        />
      )}
      {offered && offered.length > 1 && (
        <Card flush title="Choose a survey">
          {offered.map((entry, index) => (
            <SurveyRow
              key={entry.survey.id}
              {...entry}
              customerId={customer.id}
              today={today}
              divided={index > 0}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}

import type { Engine, Topic } from "@sales-crm/offline";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Button, Header, Notice, Screen } from "@/components/ui";
import { Columns } from "@/components/ui/Columns";
import { useToday } from "@/lib/dates";
import { useIsNarrow } from "@/lib/design";
import { useScreenQuery } from "@/lib/screen-query";

import { CallHistory } from "./CallHistory";
import { ContactDetails } from "./ContactDetails";
import { CustomerActions } from "./CustomerActions";
import { MonthlySales } from "./MonthlySales";
import { OpenDrafts, RecentOrders } from "./OrderSections";
import { PendingSurveys, ProfileAnswers } from "./QuestionSections";
import { MissingCustomer } from "./RouteCustomer";

const TOPICS: Topic[] = [
  "customers",
  "drafts",
  "orders",
  "calls",
  "profileQuestions",
  "profileAnswers",
  "surveys",
  "surveyResponses",
  "settings",
];

/** More than a year of weekly visits. */
const HISTORY_ROWS = 100;

/** Read as one, so that the page is drawn once and nothing jumps under the rep's finger. */
async function readDetail(engine: Engine, id: string) {
  const [customer, drafts, orders, months, calls, profile, surveys] = await Promise.all([
    engine.customers.find(id),
    engine.drafts.list(id),
    engine.orders.recent(id, HISTORY_ROWS),
    engine.reports.salesByMonth(id),
    engine.calls.recent(id, HISTORY_ROWS),
    engine.profiles.of(id),
    engine.surveys.activeFor(id),
  ]);
  return { customer, drafts, orders, months, calls, profile, surveys };
}

export function CustomerDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const today = useToday();
  const narrow = useIsNarrow();
  const detail = useScreenQuery(["customer detail", id, today], TOPICS, (engine) =>
    readDetail(engine, id),
  );
  if (!detail) return <Screen>{null}</Screen>;
  const { customer } = detail;
  if (!customer) return <MissingCustomer />;

  const edit = customer.listed && (
    <Button
      variant="tinted"
      icon="create-outline"
      iconOnly={narrow}
      label="Edit"
      onPress={() => router.push(`/customers/${id}/edit`)}
    />
  );
  const subtitle = [customer.code, customer.town].filter(Boolean).join(" · ");
  return (
    <Screen
      width="full"
      header={<Header back title={customer.name} subtitle={subtitle} action={edit} />}
    >
      {customer.listed ? (
        <CustomerActions customerId={id} />
      ) : (
        <Notice
          tone="amber"
          message="This customer is no longer in your list. Its history is kept, and a draft can still be sent."
        />
      )}
      <OpenDrafts drafts={detail.drafts} today={today} />
      <ContactDetails customer={customer} today={today} />
      <Columns>
        <>
          <RecentOrders orders={detail.orders} today={today} />
          <MonthlySales months={detail.months} />
        </>
        <>
          {customer.listed && (
            <PendingSurveys customerId={id} surveys={detail.surveys} today={today} />
          )}
          <CallHistory calls={detail.calls} today={today} />
          <ProfileAnswers entries={detail.profile} />
        </>
      </Columns>
    </Screen>
  );
}

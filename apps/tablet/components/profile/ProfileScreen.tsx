import type { Customer } from "@sales-crm/domain";
import type { ProfileEntry } from "@sales-crm/offline";
import { type ReactNode, useState } from "react";
import { Controller, useForm } from "react-hook-form";

import { CustomerFormScreen } from "@/components/customer-detail/CustomerFormScreen";
import { RouteCustomer } from "@/components/customer-detail/RouteCustomer";
import { Card, EmptyState, Header, Screen } from "@/components/ui";
import { useEngine, useLocalQuery } from "@/lib/engine";
import { toast } from "@/stores/prompts";

import { AnswerWheel, NO_ANSWER } from "./AnswerWheel";

export function ProfileScreen(): ReactNode {
  return <RouteCustomer>{(customer) => <Profile customer={customer} />}</RouteCustomer>;
}

function Profile({ customer }: { customer: Customer }): ReactNode {
  const { data: entries } = useLocalQuery(
    ["profile", customer.id],
    ["profileQuestions", "profileAnswers"],
    (engine) => engine.profiles.of(customer.id),
  );
  if (entries?.length) return <ProfileForm customer={customer} entries={entries} />;
  return (
    <Screen width="form" header={<Header back title="Profile" subtitle={customer.name} />}>
      {entries && (
        <EmptyState
          icon="options-outline"
          title="No profile questions yet"
          message="Questions show here once head office has added them."
        />
      )}
    </Screen>
  );
}

function ProfileForm(props: { customer: Customer; entries: ProfileEntry[] }): ReactNode {
  const engine = useEngine();
  // As they were on opening: a sync must not turn a wheel under the rep's finger.
  const [entries] = useState(props.entries);
  const before = Object.fromEntries(
    entries.map(({ question, answer }) => [question.id, answer ?? NO_ANSWER]),
  );
  const form = useForm({ defaultValues: before });
  return (
    <CustomerFormScreen
      title="Profile"
      customer={props.customer}
      form={form}
      save={async (answers) => {
        const changed = Object.entries(answers).filter(([id, answer]) => answer !== before[id]);
        await engine.profiles.save(props.customer.id, Object.fromEntries(changed));
        toast("Profile saved");
      }}
    >
      <Card flush>
        {entries.map((entry, index) => (
          <Controller
            key={entry.question.id}
            control={form.control}
            name={entry.question.id}
            render={({ field }) => (
              <AnswerWheel
                entry={entry}
                divided={index > 0}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </Card>
    </CustomerFormScreen>
  );
}

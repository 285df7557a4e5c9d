import type { Customer } from "@sales-crm/domain";
import { type ReactNode, useEffect, useState } from "react";

import { RouteCustomer } from "@/components/customer-detail/RouteCustomer";
import { EmptyState, Header, Screen } from "@/components/ui";
import { askForAccess, writableCalendars } from "@/lib/device/calendar";
import { useSettings } from "@/lib/engine";
import { toastError } from "@/stores/prompts";

import { EventForm } from "./EventForm";
import { ReconnectButton } from "./ReconnectButton";
import { useCalendarQuery } from "./calendar-queries";

export function CalendarEventScreen(): ReactNode {
  return <RouteCustomer>{(customer) => <CalendarEvent customer={customer} />}</RouteCustomer>;
}

function CalendarEvent({ customer }: { customer: Customer }): ReactNode {
  const { io69CalendarEnabled } = useSettings();
  const [asked, setAsked] = useState(false);
  useEffect(() => {
    if (io69CalendarEnabled) askForAccess().then(() => setAsked(true), toastError);
  }, [io69CalendarEnabled]);
  const { data: calendars, isError } = useCalendarQuery(["writable"], writableCalendars, {
    enabled: io69CalendarEnabled && asked,
  });

  // A failed read keeps the last one's data, so losing access never takes away what was typed.
  if (io69CalendarEnabled && calendars?.length) {
    return <EventForm customer={customer} calendars={calendars} disconnected={isError} />;
  }
  return (
    <Screen width="form" header={<Header back title="Calendar Event" subtitle={customer.name} />}>
      {!io69CalendarEnabled ? (
        <EmptyState icon="calendar-outline" title="Head office has turned calendar features off" />
      ) : isError ? (
        <EmptyState
          icon="calendar-outline"
          tone="amber"
          title="Sales CRM cannot reach your calendar"
          message="Allow it full access to add this event."
          action={<ReconnectButton />}
        />
      ) : (
        calendars && (
          <EmptyState
            icon="calendar-outline"
            tone="amber"
            title="No calendar on this tablet takes new events"
            message="Add an account in the tablet's Calendar app, then come back."
          />
        )
      )}
    </Screen>
  );
}

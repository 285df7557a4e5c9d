"use client";

import { type Day, monthStart, shiftDay, weekStart } from "@sales-crm/domain";
import type { ReactNode } from "react";

import { TerritoryFilter } from "@/components/records/TerritoryFilter";
import { DownloadLink } from "@/components/ui/Button";
import { DayFilter } from "@/components/ui/DayFilter";
import { Notice } from "@/components/ui/Notice";
import { Page, Section } from "@/components/ui/Page";
import { Segments } from "@/components/ui/Segments";
import { downloadUrl } from "@/lib/api";
import { useCompany } from "@/lib/company";
import { useUrlState } from "@/lib/url-state";

import { OrdersPerCustomer, SalesByProduct, SalesByWeek } from "./SalesReports";
import { SurveyResults } from "./SurveyResults";

const EXPORTS = {
  orders: "Order lines",
  calls: "Calls",
  "profile-answers": "Profile answers",
  "survey-responses": "Survey responses",
};

/** This week and the ones before it. */
const weeksBack = (today: Day, weeks: number): Day => shiftDay(weekStart(today), -7 * (weeks - 1));

export function ReportsPage(): ReactNode {
  const { today, settings } = useCompany();
  const { params, filter } = useUrlState();
  const { from = weeksBack(today, 12), to = today, territoryId } = params;
  const scope = { from, to, territoryId };
  const periods = {
    [weeksBack(today, 4)]: "4 weeks",
    [weeksBack(today, 12)]: "12 weeks",
    [monthStart(today, -11)]: "12 months",
  };

  return (
    <Page
      title="Reports"
      subtitle={`Every order received, confirmed or not, by the day it was taken in ${settings.timeZone}.`}
    >
      <div role="search" className="flex flex-wrap gap-2">
        <Segments
          label="Period"
          options={periods}
          value={to === today ? from : undefined}
          onChange={(from) => filter({ from, to: undefined })}
        />
        <DayFilter label="From" value={from} onChange={(from) => filter({ from })} />
        <DayFilter label="To" value={to} onChange={(to) => filter({ to })} />
        <TerritoryFilter />
      </div>
      {from > to ? (
        <Notice tone="amber">The first day is after the last. Change one of them.</Notice>
      ) : (
        <>
          <SalesByWeek scope={scope} />
          <SalesByProduct scope={scope} />
          <OrdersPerCustomer scope={scope} />
          <SurveyResults scope={scope} />
          <Section title="Exports" subtitle="CSV files for the same dates and territory.">
            <div className="flex flex-wrap gap-2 px-5 pb-5">
              {Object.entries(EXPORTS).map(([file, title]) => (
                <DownloadLink key={file} href={downloadUrl(`/office/${file}.csv`, scope)}>
                  {title}
                </DownloadLink>
              ))}
            </div>
          </Section>
        </>
      )}
    </Page>
  );
}

"use client";

import {
  type OfficeOrder,
  type OfficeOrderSummary,
  countOf,
  officeOrderSchema,
} from "@sales-crm/domain";
import { Inbox } from "lucide-react";
import type { ReactNode } from "react";

import { OpenRecord } from "@/components/records/OpenRecord";
import { RecordList } from "@/components/records/RecordList";
import { ButtonLink, DownloadLink } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { type Column, RowTitle, TwoLines } from "@/components/ui/Table";
import { TabletAddress } from "@/components/users/TabletAddress";
import { downloadUrl } from "@/lib/api";
import { useCompany } from "@/lib/company";
import { LIVE, useList } from "@/lib/queries";
import { type Resource, orders } from "@/lib/resources";
import { useUrlState } from "@/lib/url-state";

import { ConfirmBar } from "./ConfirmBar";
import { OrderBadges } from "./OrderBadges";
import { OrderFilters } from "./OrderFilters";
import { OrderModal } from "./OrderModal";
import { RepSyncs } from "./RepSyncs";
import { useSelection } from "./selection";

const ordersWithLines: Resource<OfficeOrder> = { ...orders, schema: officeOrderSchema };

function useColumns(): Column<OfficeOrderSummary>[] {
  const { amount, time } = useCompany();
  return [
    {
      header: "Order",
      cell: (order) => (
        <>
          <RowTitle detail={`${order.reference} · ${countOf(order.lineCount, "line")}`}>
            {order.customerName}
          </RowTitle>
          <div className="mt-1 @lg:hidden">
            <OrderBadges order={order} />
          </div>
        </>
      ),
    },
    { header: "Rep", from: "medium", cell: ({ userName }) => userName },
    {
      header: "Taken",
      from: "small",
      className: "whitespace-nowrap tabular-nums",
      cell: ({ queuedAt, sentAt }) => (
        <TwoLines detail={`Received ${time(sentAt)}`}>{time(queuedAt)}</TwoLines>
      ),
    },
    { header: "Status", from: "small", cell: (order) => <OrderBadges order={order} /> },
    {
      header: "Total",
      figure: true,
      className: "font-semibold",
      cell: ({ total }) => amount(total),
    },
  ];
}

export function OrdersPage(): ReactNode {
  const { timeZone } = useCompany().settings;
  const url = useUrlState();
  const { id, search, status, userId, customerId, from, to } = url.params;
  const filter = { search, status, userId, customerId, from, to };
  const query = useList(orders, { ...filter, page: url.page }, LIVE);
  const { selected, clear, column } = useSelection(query.data?.items ?? []);

  return (
    <Page
      title="Orders"
      subtitle={`New orders appear as they arrive. Times are in ${timeZone}.`}
      actions={
        <DownloadLink href={downloadUrl(`${orders.path}.csv`, filter)}>Export CSV</DownloadLink>
      }
    >
      <RepSyncs />
      <OrderFilters />
      <RecordList
        resource={orders}
        query={query}
        filter={filter}
        columns={[column, ...useColumns()]}
        empty={
          <EmptyState
            icon={Inbox}
            title="No orders yet"
            text={
              <>
                <TabletAddress /> An order appears here a few seconds after they send it.
              </>
            }
          >
            <ButtonLink href="/start/" look="tinted">
              See what to do first
            </ButtonLink>
          </EmptyState>
        }
      />
      {selected.length > 0 && <ConfirmBar selected={selected} onDone={clear} />}
      {id && (
        <OpenRecord key={id} resource={ordersWithLines} id={id} onClose={url.close}>
          {(order) => <OrderModal order={order} onClose={url.close} />}
        </OpenRecord>
      )}
    </Page>
  );
}

import { countOf, defaultSettings } from "@sales-crm/domain";
import type { ReactNode } from "react";

import { TabletAddress } from "@/components/users/TabletAddress";
import { useCompany } from "@/lib/company";
import { LIVE, useCount } from "@/lib/queries";
import { customers, orders, products, territories, users } from "@/lib/resources";

interface Step {
  title: string;
  text: ReactNode;
  action: string;
  href: string;
  /** What has been done, once it has. */
  done: string | undefined;
}

const counted = (count: number | undefined, one: string, many?: string): string | undefined =>
  count ? countOf(count, one, many) : undefined;

/** The way from an empty server to the first order. Each step is ticked off by the data itself. */
export function useSteps(): Step[] {
  const { currency, timeZone, hqEmail } = useCompany().settings;
  const isSet =
    currency !== defaultSettings.currency ||
    timeZone !== defaultSettings.timeZone ||
    hqEmail !== "";
  return [
    {
      title: "Set your currency and time zone",
      text: `They are now ${currency} and ${timeZone}. The currency is fixed by the first order.`,
      action: "Open settings",
      href: "/settings/",
      done: isSet ? `${currency}, ${timeZone}` : undefined,
    },
    {
      title: "Bring in your products",
      text: "A CSV or Excel price list with a SKU, name, case size, case price and unit price.",
      action: "Import products",
      href: "/products/import/",
      done: counted(useCount(products), "product"),
    },
    {
      title: "Add a territory",
      text: "A rep sees the customers of their territory. One is enough to begin.",
      action: "Add a territory",
      href: "/territories/?id=new",
      done: counted(useCount(territories), "territory", "territories"),
    },
    {
      title: "Bring in your customers",
      text: "A CSV or Excel list with a code and a name, and addresses if you have them.",
      action: "Import customers",
      href: "/customers/import/",
      done: counted(useCount(customers), "customer"),
    },
    {
      title: "Add a rep",
      text: "Give them an email, a password and their territory.",
      action: "Add a rep",
      href: "/users/?id=new",
      done: counted(useCount(users, { role: "rep" }), "rep"),
    },
    {
      title: "Take the first order",
      text: (
        <>
          <TabletAddress /> They choose a customer, open the Order Pad and press Send.
        </>
      ),
      action: "Watch for it",
      href: "/orders/",
      done: counted(useCount(orders, {}, LIVE), "order"),
    },
  ];
}

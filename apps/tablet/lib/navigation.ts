import type { Draft } from "@sales-crm/offline";
import { router } from "expo-router";

/** A screen that was opened by a link or a reload has nothing behind it, and leads home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** The pad, on this one of the customer's drafts. */
export const draftRoute = ({ id, customerId }: Pick<Draft, "id" | "customerId">): string =>
  `/customers/${customerId}/pad?draft=${id}`;

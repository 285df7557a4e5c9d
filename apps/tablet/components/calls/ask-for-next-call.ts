import type { Customer } from "@sales-crm/domain";
import type { Engine } from "@sales-crm/offline";
import { create } from "zustand";

import { toastError } from "@/stores/prompts";

export interface NextCallRequest {
  /** Whose question it is: it must not outlast a sign-out. */
  engine: Engine;
  customer: Customer;
  afterCallId?: string;
  close: () => void;
}

export const useNextCallRequest = create<NextCallRequest | null>(() => null);

/** Asks for the next call date if IO83 is on. Call it once the order or the call is stored. */
export async function askForNextCall(
  engine: Engine,
  customerId: string,
  afterCallId?: string,
): Promise<void> {
  try {
    if (!(await engine.company.settings()).io83NextCallPrompt) return;
    const customer = await engine.customers.find(customerId);
    if (!customer?.listed) return;
    const close = (): void => useNextCallRequest.setState(null, true);
    useNextCallRequest.setState({ engine, customer, afterCallId, close }, true);
  } catch (error) {
    toastError(error);
  }
}

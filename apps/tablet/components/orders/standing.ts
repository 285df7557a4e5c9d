import type { OrderView } from "@sales-crm/offline";

interface Standing {
  headline: string;
  explanation: string;
}

/** Where an order stands, in a rep's words. */
export function standingOf({ status, outboxItem }: OrderView, offline: boolean): Standing {
  switch (status) {
    case "queued":
      return {
        headline: "Waiting on this tablet",
        explanation: `The order is safe here, and goes to head office by itself ${
          outboxItem?.heldBack
            ? "once this new customer has reached them"
            : offline
              ? "when there is a signal"
              : "as soon as they can take it"
        }.`,
      };
    case "sent":
      return {
        headline: "Received by head office",
        explanation: "They have the order at the prices you quoted, and have yet to confirm it.",
      };
    case "accepted":
      return {
        headline: "Confirmed by head office",
        explanation: "They have accepted the order as it stands here.",
      };
    case "failed":
      return {
        headline: "Refused by head office",
        explanation: outboxItem?.refusal?.message ?? "",
      };
  }
}

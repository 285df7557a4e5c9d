import type { CallOutcome } from "@sales-crm/domain";

import type { IconName } from "@/components/ui";
import type { Tone } from "@/lib/design";

export const outcomeLooks: Record<CallOutcome, { tone: Tone; icon: IconName }> = {
  visited: { tone: "green", icon: "checkmark-circle-outline" },
  no_answer: { tone: "amber", icon: "call-outline" },
  rescheduled: { tone: "neutral", icon: "calendar-outline" },
};

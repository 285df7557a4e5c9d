import { useEffect } from "react";

import { type Question, useAsk } from "@/components/ui/Ask";

const DISCARD: Question = {
  title: "Discard your changes?",
  text: "What you have typed has not been saved.",
  yes: "Discard",
  no: "Keep editing",
};

/**
 * While there is unsaved text, asks before it is lost to a link, a button marked `data-leaves`,
 * Back, a reload or closing the tab. Returns the same question, for a form's own ways out.
 */
export function useLeaveGuard(unsaved: boolean): () => Promise<boolean> {
  const ask = useAsk();

  useEffect(() => {
    if (!unsaved) return;
    const guarding = new AbortController();
    const options = { capture: true, signal: guarding.signal };

    async function hold(event: Event, resume: () => void): Promise<void> {
      event.preventDefault();
      event.stopPropagation();
      if (!(await ask(DISCARD))) return;
      guarding.abort();
      resume();
    }

    addEventListener("beforeunload", (event) => event.preventDefault(), options);
    addEventListener(
      "click",
      (event) => {
        const wayOut = (event.target as Element).closest<HTMLElement>(
          "a:not([target]), [data-leaves]",
        );
        if (wayOut) void hold(event, () => wayOut.click());
      },
      options,
    );
    window.navigation?.addEventListener(
      "navigate",
      (event) => {
        if (event.navigationType !== "traverse" || !event.cancelable) return;
        void hold(event, () => navigation.traverseTo(event.destination.key));
      },
      options,
    );
    return () => guarding.abort();
  }, [unsaved, ask]);

  return async () => !unsaved || ask(DISCARD);
}

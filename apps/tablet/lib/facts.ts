/** "4 lines · 9 cases", without those that are absent. A line breaks between facts, not within one. */
export const joinFacts = (...facts: (string | false)[]): string =>
  facts.flatMap((fact) => (fact ? fact.replaceAll(" ", "\u00a0") : [])).join(" · ");

/** Joins the facts of one line of text, and leaves out the missing ones. */
export function joinFacts(facts: (string | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

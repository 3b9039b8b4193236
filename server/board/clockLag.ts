/** A link that polls the agency's system delays its messages by up to this much. */
export const MAX_TRANSIT_MS = 30_000;
/** A lag that shrinks by more than this was a backlog, since a clock's error is steady. */
const MAX_LAG_DECREASE_MS = 5000;

export interface FactTimes {
  at: string;
  /** By the server's clock. A fact that stands for a removal has none. */
  receivedAt?: string | null;
  /** For a fact from the field, what dispatch's clock read if its lag is no delay of the link. */
  dispatchAt?: string | null;
}

interface Arrival {
  receivedAt: string;
  lagMs: number;
}

function isLagRepeated(fieldFact: Arrival, dispatchFacts: Arrival[]): boolean {
  const fasterFacts = dispatchFacts.filter(
    ({ lagMs }) => lagMs < fieldFact.lagMs - MAX_LAG_DECREASE_MS,
  );
  // A later correction of the clock must not reorder facts that officers have already seen.
  return dispatchFacts.some(
    ({ receivedAt, lagMs }) =>
      receivedAt >= fieldFact.receivedAt &&
      lagMs <= fieldFact.lagMs + MAX_TRANSIT_MS &&
      fasterFacts.every((fasterFact) => fasterFact.receivedAt > receivedAt),
  );
}

/**
 * One message cannot tell a clock that is behind from a delayed link. The lag counts as the
 * clock's once a fact from dispatch follows a field fact with the lag that was measured before it.
 */
export function isDispatchClockBehind(facts: FactTimes[]): boolean {
  const laggedFieldFacts: Arrival[] = [];
  const dispatchFacts: Arrival[] = [];
  for (const { at, receivedAt, dispatchAt } of facts) {
    if (!receivedAt) continue;
    const arrival = { receivedAt, lagMs: Date.parse(receivedAt) - Date.parse(dispatchAt ?? at) };
    if (!dispatchAt) dispatchFacts.push(arrival);
    else if (dispatchAt < at) laggedFieldFacts.push(arrival);
  }
  return laggedFieldFacts.some((fieldFact) => isLagRepeated(fieldFact, dispatchFacts));
}

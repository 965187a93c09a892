import { getFailureMessage } from '../../../store/api/failureMessages';
import { type FailureCode, getFailure, type RequestError } from '../../../store/api/failures';

const ENTERED_REASON = 'Players have entered, so this is fixed.';

/** By error code and field name, a reason that is more exact than the code's general message. */
const FIELD_REASONS: Partial<Record<FailureCode, Record<string, string>>> = {
  validation_failed: {
    url: "That isn't a valid https address, or a path on our server.",
    coverUrl: "That isn't a valid https address, or a path on our server.",
    date: 'That day has ended in UTC. Choose a later one.',
    weekStart: 'That week has ended. Choose a later one.',
    closesAt: 'That time has passed. Choose a later one.',
    repeat: 'Each one must close before the next one opens. Choose an earlier closing time.',
  },
  content_in_use: {
    kind: 'The task is live, so its goal is fixed.',
    date: 'The task is live, so its day is fixed.',
    target: "A live task can't get harder.",
    xpReward: "A live task can't pay less.",
    ticketReward: "A live task can't pay less.",
    currency: 'Players have grabbed this reward, so it is fixed.',
    amount: 'Players have grabbed this reward, so it is fixed.',
    opensAt: 'Players have grabbed this drop, so its opening is fixed.',
    weekStart: 'Teams have formed, so the week is fixed.',
  },
  draw_has_entries: {
    prizeTitle: ENTERED_REASON,
    prizeXp: ENTERED_REASON,
    prizeTickets: ENTERED_REASON,
    ticketCost: ENTERED_REASON,
    opensAt: ENTERED_REASON,
    closesAt: ENTERED_REASON,
    maxEntriesPerUser: 'Players have entered, so the limit can only go up.',
  },
};

/** Returns the name and the reason, in the operator's words, of each field that the server refused. */
export function listFieldRefusals(error: RequestError): { name: string; message: string }[] {
  const { code, fieldErrors } = getFailure(error);
  return Object.keys(fieldErrors ?? {}).map(name => ({
    // `repeat` is refused for a window longer than its period, and a series' form has no such field.
    name: name === 'repeat' ? 'closesAt' : name,
    message: FIELD_REASONS[code]?.[name] ?? getFailureMessage(error),
  }));
}

import type { TicketQueueSummary } from '../../store/api/generatedApi';
import { formatInteger } from '../../utils/formatNumbers';

export function formatWaitingCount({ waitingCount, isCountCapped }: TicketQueueSummary): string {
  return `${formatInteger(waitingCount)}${isCountCapped ? '+' : ''}`;
}

import { EmptyState } from '../../components/Feedback/EmptyState';
import type { ListRedemptionQueueApiArg } from '../../store/api/generatedApi';

export type QueueStage = NonNullable<ListRedemptionQueueApiArg['stage']>;

const EMPTY_TEXTS: Record<QueueStage, { title: string; message: string }> = {
  pending: { title: 'All caught up', message: "We'll notify you when a player asks for a reward." },
  approved: {
    title: 'Nothing to pay',
    message: 'Approved requests wait here until they are paid.',
  },
  closed: {
    title: 'No history yet',
    message: 'Paid, rejected and cancelled requests end up here.',
  },
};

interface QueueEmptyStateProps {
  stage: QueueStage;
  search: string | undefined;
}

export function QueueEmptyState({ stage, search }: QueueEmptyStateProps) {
  return search === undefined ? (
    <EmptyState artwork="gift" {...EMPTY_TEXTS[stage]} />
  ) : (
    <EmptyState
      artwork="crystal"
      title="No matches"
      message={`No name or destination here starts with “${search}”. Try the other tabs.`}
    />
  );
}

import type { DailyTask } from '../../store/api/generatedApi';
import { Amount } from './Amount';

interface TaskRewardsProps {
  task: Pick<DailyTask, 'xpReward' | 'ticketReward'>;
}

/** One or two amounts, which the parent lays out. */
export function TaskRewards({ task: { xpReward, ticketReward } }: TaskRewardsProps) {
  return (
    <>
      <Amount value={xpReward} isSigned />
      {ticketReward > 0 && <Amount value={ticketReward} currency="ticket" isSigned />}
    </>
  );
}

import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import { Notice } from '../../components/Feedback/Notice';
import { RefreshFailure } from '../../components/Feedback/RefreshFailure';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { SectionHeader } from '../../components/Layout/SectionHeader';
import { BalanceChip } from '../../components/Text/BalanceChip';
import { useAccount } from '../../hooks/useHome';
import { useTasks } from '../../hooks/useTasks';
import { useGetHomeQuery } from '../../store/api/generatedApi';
import { formatCount } from '../../utils/formatNumbers';
import { DaySummary } from './DaySummary';
import { EmptyDay } from './EmptyDay';
import { TaskCard } from './TaskCard';

export function TasksScreen() {
  const homeQuery = useGetHomeQuery();
  const { xpBalance } = useAccount();
  const { todayTasks, earlierTasks, resetsAt, graceDayCount } = useTasks();
  const balanceChip = <BalanceChip currency="xp" value={xpBalance} />;

  return (
    <ScrollScreen header={<ScreenHeader title="Tasks" trailing={balanceChip} />} query={homeQuery}>
      <RefreshFailure query={homeQuery} />
      {todayTasks.length > 0 ? (
        <DaySummary tasks={todayTasks} resetsAt={resetsAt} />
      ) : (
        <EmptyDay resetsAt={resetsAt} />
      )}
      {todayTasks.map(task => (
        <TaskCard key={task.id} task={task} />
      ))}
      {earlierTasks.length > 0 && <SectionHeader title="From earlier days" />}
      {earlierTasks.map(task => (
        <TaskCard key={task.id} task={task} isEarlier />
      ))}
      <Notice
        icon={CalendarCheck}
        message={`Finish a task on its day, and you have ${formatCount(graceDayCount, 'more day')} to claim it.`}
      />
    </ScrollScreen>
  );
}

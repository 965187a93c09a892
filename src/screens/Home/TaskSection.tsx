import Hourglass from 'lucide-react-native/icons/hourglass';
import ListChecks from 'lucide-react-native/icons/list-checks';

import { LinkButton } from '../../components/Button/LinkButton';
import { Card } from '../../components/Card/Card';
import { SectionHeader } from '../../components/Layout/SectionHeader';
import { ListRow } from '../../components/List/ListRow';
import { IconTile } from '../../components/Media/IconTile';
import { Typography } from '../../components/Text/Typography';
import { useActionLock } from '../../hooks/useActionLock';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { useTasks } from '../../hooks/useTasks';
import { formatCount } from '../../utils/formatNumbers';
import { getTaskPhase } from '../../utils/taskPhase';
import { HomeTask } from './HomeTask';

export function TaskSection() {
  const navigation = usePlayerNavigation();
  const { todayTasks, earlierTasks } = useTasks();
  const unclaimedCount = earlierTasks.filter(task => !task.claimed).length;
  const lockReason = useActionLock();
  const hasClaimableTask = todayTasks.some(task => getTaskPhase(task) === 'claimable');
  const openTasks = () => navigation.navigate('Tasks');

  return (
    <>
      <SectionHeader
        title="Today's tasks"
        trailing={<LinkButton label="See all" onPress={openTasks} />}
      />
      <Card className="px-3.5 py-1.5">
        {todayTasks.map(task => (
          <HomeTask key={task.id} task={task} />
        ))}
        {hasClaimableTask && lockReason !== null && (
          <Typography variant="caption" color="contentMuted" className="pb-2 text-right">
            {lockReason}
          </Typography>
        )}
        {todayTasks.length === 0 && (
          <ListRow
            leading={<IconTile icon={ListChecks} />}
            title="No tasks today"
            subtitle="Games and mining still earn XP."
          />
        )}
        {unclaimedCount > 0 && (
          <ListRow
            leading={<IconTile icon={Hourglass} color="xp" />}
            title={`${formatCount(unclaimedCount, 'reward')} still to claim`}
            subtitle="From earlier days"
            onPress={openTasks}
          />
        )}
      </Card>
    </>
  );
}

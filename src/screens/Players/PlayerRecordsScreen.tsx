import { ScreenFrame } from '../../components/Layout/ScreenFrame';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import type { OperatorScreenProps } from '../../types/operatorStack';
import { RECORD_LISTS } from './Records/recordLists';

export function PlayerRecordsScreen({ route }: OperatorScreenProps<'PlayerRecords'>) {
  const { playerId, displayName, kind } = route.params;
  const { title, List } = RECORD_LISTS[kind];
  return (
    <ScreenFrame header={<ScreenHeader title={`${title} · ${displayName}`} />}>
      <List playerId={playerId} />
    </ScreenFrame>
  );
}

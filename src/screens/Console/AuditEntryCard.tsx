import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { Decoration } from '../../components/Layout/Decoration';
import { Avatar } from '../../components/Media/Avatar';
import { Typography } from '../../components/Text/Typography';
import type { AuditItem } from '../../store/api/generatedApi';
import { palette } from '../../theme/tokens';
import { formatFullDateTime } from '../../utils/formatTimes';
import { useTargetOpener } from './useTargetOpener';

interface AuditEntryCardProps {
  entry: AuditItem;
}

export function AuditEntryCard({ entry }: AuditEntryCardProps) {
  const { operatorName, operatorAvatarKey, description, target, createdAt } = entry;
  const openTarget = useTargetOpener(target);

  return (
    <Card className="flex-row items-center gap-3 px-3.5 py-3" onPress={openTarget}>
      <Decoration>
        <Avatar avatarKey={operatorAvatarKey} />
      </Decoration>
      <View className="flex-1 gap-0.5">
        <Typography>
          <Typography variant="smallStrong">{operatorName}</Typography> {description}{' '}
          <Typography variant="smallStrong" color={target ? 'brandPale' : 'contentMuted'}>
            {target?.name ?? '(since deleted)'}
          </Typography>
        </Typography>
        <Typography variant="caption" color="contentMuted">
          {formatFullDateTime(createdAt)}
        </Typography>
      </View>
      {openTarget && <ChevronRight size={20} color={palette.contentMuted} />}
    </Card>
  );
}

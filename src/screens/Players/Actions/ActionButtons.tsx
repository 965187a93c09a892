import Coins from 'lucide-react-native/icons/coins';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { Button } from '../../../components/Button/Button';
import { Typography } from '../../../components/Text/Typography';
import { useActionLock } from '../../../hooks/useActionLock';
import { useAccount } from '../../../hooks/useHome';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { PlayerDetail } from '../../../store/api/generatedApi';
import type { PlayerAction } from './PlayerActionSheet';

interface ActionButtonsProps {
  player: PlayerDetail;
  onSelect(action: PlayerAction): void;
}

export function ActionButtons({ player, onSelect }: ActionButtonsProps) {
  const lockReason = useActionLock();
  const isOwnAccount = useAccount().id === player.id;
  const adjustLockReason =
    lockReason ?? (isOwnAccount ? "You can't adjust your own balance." : null);
  const widthClass = useIsLargeText() ? 'grow' : 'flex-1';
  const isSuspended = player.status === 'suspended';

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={isSuspended ? 'Restore' : 'Suspend'}
          icon={isSuspended ? ShieldCheck : ShieldAlert}
          variant={isSuspended ? 'outline' : 'danger'}
          size="medium"
          className={widthClass}
          isDisabled={lockReason !== null}
          onPress={() => onSelect(isSuspended ? 'restore' : 'suspend')}
        />
        <Button
          label="Adjust"
          icon={Coins}
          size="medium"
          className={widthClass}
          isDisabled={adjustLockReason !== null}
          onPress={() => onSelect('adjust')}
        />
      </View>
      {adjustLockReason !== null && (
        <Typography variant="caption" color="contentMuted" className="text-center">
          {adjustLockReason}
        </Typography>
      )}
    </>
  );
}

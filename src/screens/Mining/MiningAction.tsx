import Pickaxe from 'lucide-react-native/icons/pickaxe';

import { Button } from '../../components/Button/Button';
import { SubmitButton } from '../../components/Button/SubmitButton';
import { useActionLock } from '../../hooks/useActionLock';
import type { MiningControls } from '../../hooks/useMining';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { formatXp } from '../../utils/formatNumbers';

interface MiningActionProps {
  mining: MiningControls;
}

export function MiningAction({
  mining: { phase, fullRunXp, isBusy, startRun, claimRun },
}: MiningActionProps) {
  const navigation = usePlayerNavigation();
  const submitProps = { variant: 'reward', isBusy, lockReason: useActionLock() } as const;

  switch (phase) {
    case 'idle':
      return (
        <SubmitButton label="Start mining" icon={Pickaxe} onPress={startRun} {...submitProps} />
      );
    case 'running':
      return (
        <Button
          label="Play a game while you wait"
          variant="outline"
          onPress={() => navigation.popTo('Tabs', { screen: 'Games' })}
        />
      );
    case 'ready':
      return (
        <SubmitButton label={`Claim ${formatXp(fullRunXp)}`} onPress={claimRun} {...submitProps} />
      );
  }
}

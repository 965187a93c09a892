import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { ButtonProps } from '../../components/Button/Button';
import { SubmitButton } from '../../components/Button/SubmitButton';
import { useActionLock } from '../../hooks/useActionLock';
import { CreateTeamSheet } from './CreateTeamSheet';

interface CreateTeamButtonProps extends Pick<ButtonProps, 'size' | 'variant'> {
  arenaId: string;
}

export function CreateTeamButton({ arenaId, ...buttonProps }: CreateTeamButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lockReason = useActionLock({ isPlayersOnly: true });
  return (
    <>
      <SubmitButton
        label="Create a team"
        icon={Plus}
        lockReason={lockReason}
        onPress={() => setIsSheetOpen(true)}
        {...buttonProps}
      />
      {isSheetOpen && <CreateTeamSheet arenaId={arenaId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

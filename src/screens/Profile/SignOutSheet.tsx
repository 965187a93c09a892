import { useState } from 'react';

import { Button } from '../../components/Button/Button';
import { LinkButton } from '../../components/Button/LinkButton';
import { Sheet } from '../../components/Sheet/Sheet';
import { useStoreDispatch } from '../../hooks/useStore';
import { signOutUser } from '../../store/session';

interface SignOutSheetProps {
  onClose(): void;
}

export function SignOutSheet({ onClose }: SignOutSheetProps) {
  const dispatch = useStoreDispatch();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmSignOut(): void {
    setIsSigningOut(true);
    dispatch(signOutUser());
  }

  return (
    <Sheet
      title="Sign out?"
      subtitle="Your XP and tickets stay with your account."
      isDismissible={!isSigningOut}
      onClose={onClose}
    >
      <Button label="Yes, sign out" isBusy={isSigningOut} onPress={confirmSignOut} />
      <LinkButton label="Stay signed in" isDisabled={isSigningOut} onPress={onClose} />
    </Sheet>
  );
}

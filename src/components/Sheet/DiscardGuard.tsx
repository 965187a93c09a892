import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../Button/Button';
import { Sheet } from './Sheet';

/** The header's button and Android Back send GO_BACK; the iOS swipe sends POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
}

/** Asks before going back loses typed text. After a save, leave with `replace` or `popTo`. */
export function DiscardGuard({ hasUnsavedInput }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  if (blockedAction === null) {
    return null;
  }
  return (
    <Sheet
      title="Leave without saving?"
      subtitle="What you typed here will be lost."
      onClose={() => setBlockedAction(null)}
    >
      <Button label="Keep editing" onPress={() => setBlockedAction(null)} />
      <Button label="Discard" variant="danger" onPress={() => navigation.dispatch(blockedAction)} />
    </Sheet>
  );
}

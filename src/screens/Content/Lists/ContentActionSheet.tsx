import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';

import { Card } from '../../../components/Card/Card';
import { ListRow } from '../../../components/List/ListRow';
import { IconTile } from '../../../components/Media/IconTile';
import { ConfirmSheet } from '../../../components/Sheet/ConfirmSheet';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useToasts } from '../../../hooks/useToasts';
import { type PendingRequest, useTrackedRequest } from '../useTrackedRequest';

interface Confirmation {
  title: string;
  message: string;
  successMessage: string;
  sendRequest(): PendingRequest;
}

/** An action either opens a form, or sends a request after a confirmation. */
export type ContentAction = { label: string; icon: LucideIcon; isDestructive?: boolean } & (
  { openForm(): void } | { confirmation: Confirmation }
);

interface ContentActionSheetProps {
  title: string;
  subtitle: string;
  actions: ContentAction[];
  onClose(): void;
}

export function ContentActionSheet({ title, subtitle, actions, onClose }: ContentActionSheetProps) {
  const [chosenAction, setChosenAction] = useState<
    ContentAction & { confirmation: Confirmation }
  >();
  const [trackRequest, request] = useTrackedRequest();
  const { announceSuccess } = useToasts();

  function chooseAction(action: ContentAction): void {
    if ('confirmation' in action) {
      setChosenAction(action);
    } else {
      onClose();
      action.openForm();
    }
  }

  async function confirmAction({ sendRequest, successMessage }: Confirmation): Promise<void> {
    const { error } = await trackRequest(sendRequest());
    if (!error) {
      announceSuccess(successMessage);
      onClose();
    }
  }

  if (chosenAction) {
    const { confirmation, label, isDestructive } = chosenAction;
    return (
      <ConfirmSheet
        title={confirmation.title}
        message={confirmation.message}
        confirmLabel={label}
        isDestructive={isDestructive}
        request={request}
        onConfirm={() => confirmAction(confirmation)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <Card tone="inset" className="px-3.5 py-1">
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            leading={
              <IconTile
                icon={action.icon}
                color={action.isDestructive ? 'danger' : 'brandBright'}
              />
            }
            onPress={() => chooseAction(action)}
          />
        ))}
      </Card>
    </Sheet>
  );
}

import type { ReactNode } from 'react';

import type { RequestState } from '../../store/api/queryState';
import { LinkButton } from '../Button/LinkButton';
import { SubmitButton } from '../Button/SubmitButton';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The state of the mutation that `onConfirm` sends. */
  request: RequestState;
  onConfirm(): void;
  onClose(): void;
  /** Details or fields between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive = false,
  request,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  return (
    <Sheet title={title} subtitle={message} isDismissible={!request.isLoading} onClose={onClose}>
      {children}
      <SubmitButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'brand'}
        isBusy={request.isLoading}
        error={request.error}
        onPress={onConfirm}
      />
      <LinkButton
        label={cancelLabel}
        isDisabled={request.isLoading}
        className="-mt-1.5"
        onPress={onClose}
      />
    </Sheet>
  );
}

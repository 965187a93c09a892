import type { PlayerDetail } from '../../../store/api/generatedApi';
import { AdjustmentSheet } from './AdjustmentSheet';
import { RenamePlayerSheet } from './RenamePlayerSheet';
import { type StatusAction, StatusChangeSheet } from './StatusChangeSheet';

export type PlayerAction = 'adjust' | 'rename' | StatusAction;

interface PlayerActionSheetProps {
  action: PlayerAction;
  player: PlayerDetail;
  onClose(): void;
}

export function PlayerActionSheet({ action, ...sheetProps }: PlayerActionSheetProps) {
  switch (action) {
    case 'adjust':
      return <AdjustmentSheet {...sheetProps} />;
    case 'rename':
      return <RenamePlayerSheet {...sheetProps} />;
    case 'suspend':
    case 'restore':
      return <StatusChangeSheet action={action} {...sheetProps} />;
  }
}

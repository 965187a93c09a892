import { RenameSheet } from '../../../components/Sheet/RenameSheet';
import { type PlayerDetail, useRenamePlayerMutation } from '../../../store/api/generatedApi';

interface RenamePlayerSheetProps {
  player: PlayerDetail;
  onClose(): void;
}

export function RenamePlayerSheet({ player, onClose }: RenamePlayerSheetProps) {
  const [renamePlayer, request] = useRenamePlayerMutation();
  return (
    <RenameSheet
      currentName={player.displayName}
      request={request}
      sendName={displayName =>
        renamePlayer({ id: player.id, playerRenameRequest: { displayName } })
      }
      onClose={onClose}
    />
  );
}

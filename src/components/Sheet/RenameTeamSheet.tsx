import { type PlayerTeam, useRenameTeamMutation } from '../../store/api/generatedApi';
import { RenameSheet } from './RenameSheet';

export type NamedTeam = Pick<PlayerTeam, 'id' | 'name'>;

interface RenameTeamSheetProps {
  team: NamedTeam;
  onClose(): void;
}

export function RenameTeamSheet({ team, onClose }: RenameTeamSheetProps) {
  const [renameTeam, request] = useRenameTeamMutation();
  return (
    <RenameSheet
      currentName={team.name}
      request={request}
      sendName={name => renameTeam({ id: team.id, teamRenameRequest: { name } })}
      onClose={onClose}
    />
  );
}

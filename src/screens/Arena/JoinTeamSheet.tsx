import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { useToasts } from '../../hooks/useToasts';
import { type TeamListItem, useJoinTeamMutation } from '../../store/api/generatedApi';
import { describeMemberCount } from './captions';
import { convertTeam } from './competitors';
import { CompetitorSummary } from './CompetitorSummary';

interface JoinTeamSheetProps {
  team: TeamListItem;
  teamSize: number;
  onClose(): void;
}

export function JoinTeamSheet({ team, teamSize, onClose }: JoinTeamSheetProps) {
  const navigation = usePlayerNavigation();
  const { announceSuccess } = useToasts();
  const [joinTeam, joinRequest] = useJoinTeamMutation();

  async function confirmJoin(): Promise<void> {
    const { error } = await joinTeam({ id: team.id });
    if (!error) {
      announceSuccess(`You joined ${team.name}`);
      onClose();
      navigation.popTo('Tabs', { screen: 'Arena' });
    }
  }

  return (
    <ConfirmSheet
      title={`Join ${team.name}?`}
      message="This is final: you can't leave or switch teams this week."
      confirmLabel="Join team"
      request={joinRequest}
      onConfirm={confirmJoin}
      onClose={onClose}
    >
      <CompetitorSummary
        competitor={convertTeam(team)}
        label={describeMemberCount(team.memberCount, teamSize)}
      />
    </ConfirmSheet>
  );
}

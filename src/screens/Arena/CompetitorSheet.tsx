import Flag from 'lucide-react-native/icons/flag';

import { Button } from '../../components/Button/Button';
import { Sheet } from '../../components/Sheet/Sheet';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import type { Competitor } from './competitors';
import { CompetitorSummary } from './CompetitorSummary';

interface CompetitorSheetProps {
  competitor: Competitor;
  onClose(): void;
}

export function CompetitorSheet({ competitor, onClose }: CompetitorSheetProps) {
  const navigation = usePlayerNavigation();
  const { id, name } = competitor;
  const isTeam = competitor.avatarKey === null;

  function reportName(): void {
    onClose();
    navigation.navigate('ReportName', isTeam ? { name, teamId: id } : { name, userId: id });
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <CompetitorSummary competitor={competitor} label={isTeam ? 'Team score' : 'Weekly score'} />
      <Button label="Report name" variant="outline" icon={Flag} onPress={reportName} />
    </Sheet>
  );
}

import { OfficialRulesLink } from '../../components/Button/OfficialRulesLink';
import { QueryContent } from '../../components/Feedback/QueryContent';
import { SkeletonList } from '../../components/Feedback/SkeletonList';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import type { PlayerScreenProps } from '../../types/playerStack';
import { CurrentDraw } from './Draws/CurrentDraw';
import { useDraw } from './Draws/useDrawQueries';
import { DrawOutcome } from './Result/DrawOutcome';
import { OwnNumbersCard } from './Result/OwnNumbersCard';
import { SeedHashCard } from './Result/SeedHashCard';
import { VerificationCard } from './Result/VerificationCard';

export function DrawResultScreen({ navigation, route }: PlayerScreenProps<'DrawResult'>) {
  const drawQuery = useDraw(route.params.drawId);
  return (
    <ScrollScreen
      header={<ScreenHeader title={drawQuery.currentData?.prizeTitle ?? 'Draw'} />}
      query={drawQuery}
    >
      <QueryContent query={drawQuery} skeleton={<SkeletonList heights={[260, 96, 200]} />}>
        {draw => (
          <>
            {draw.endedAt === null ? (
              <CurrentDraw draw={draw} isFeatured />
            ) : (
              <DrawOutcome draw={draw} />
            )}
            {draw.ownEntryCount > 0 && <OwnNumbersCard draw={draw} />}
            {draw.endedAt === null && <SeedHashCard seedHash={draw.seedHash} />}
            {draw.state === 'drawn' && <VerificationCard draw={draw} />}
            <OfficialRulesLink onPress={() => navigation.navigate('OfficialRules')} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

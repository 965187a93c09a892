import { View } from 'react-native';

import { FeatureCard } from '../../components/Card/FeatureCard';
import { Notice } from '../../components/Feedback/Notice';
import { QueryContent } from '../../components/Feedback/QueryContent';
import { SkeletonList } from '../../components/Feedback/SkeletonList';
import { Decoration } from '../../components/Layout/Decoration';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { Artwork } from '../../components/Media/Artwork';
import { Typography } from '../../components/Text/Typography';
import { useGetServiceInfoQuery, useListGamesQuery } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';
import { EarningTopicCard } from './EarningTopicCard';
import { listEarningTopics } from './earningTopics';

export function EarningGuideScreen() {
  const serviceInfoQuery = useGetServiceInfoQuery();
  const games = useListGamesQuery().data?.items ?? [];
  return (
    <ScrollScreen header={<ScreenHeader title="How earning works" />} query={serviceInfoQuery}>
      <QueryContent
        query={serviceInfoQuery}
        skeleton={<SkeletonList heights={[128, 200, 168, 200]} />}
      >
        {({ earningRules }) => (
          <>
            <FeatureCard gradient="prize" className="flex-row items-center py-4 pl-[18px] pr-2">
              <View className="flex-1 gap-0.5">
                <Typography>Rewards start from</Typography>
                <Typography variant="title">
                  {formatXp(earningRules.redemptionMinimumXp)}
                </Typography>
                <Typography variant="caption">Every point has a receipt in your wallet.</Typography>
              </View>
              <Decoration>
                <Artwork name="gift" size={96} />
              </Decoration>
            </FeatureCard>
            {listEarningTopics(earningRules, games).map(topic => (
              <EarningTopicCard key={topic.title} {...topic} />
            ))}
            <Notice message="Playlode is a pastime with small rewards. It isn't a job or a source of income." />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { FeatureCard } from '../../components/Card/FeatureCard';
import { QueryContent } from '../../components/Feedback/QueryContent';
import { SkeletonList } from '../../components/Feedback/SkeletonList';
import { Decoration } from '../../components/Layout/Decoration';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { Artwork } from '../../components/Media/Artwork';
import { Typography } from '../../components/Text/Typography';
import { useGetServiceInfoQuery } from '../../store/api/generatedApi';
import { IconHeading } from './IconHeading';
import { buildOfficialRules } from './officialRules';

export function OfficialRulesScreen() {
  const serviceInfoQuery = useGetServiceInfoQuery();
  return (
    <ScrollScreen header={<ScreenHeader title="Official rules" />} query={serviceInfoQuery}>
      <FeatureCard className="flex-row items-center gap-2 p-[18px]">
        <View className="flex-1 gap-1">
          <Typography variant="subtitle">No purchase needed</Typography>
          <Typography>
            Draws and arenas are free. Nothing you could pay would help you win.
          </Typography>
        </View>
        <Decoration>
          <Artwork name="gift" size={76} />
        </Decoration>
      </FeatureCard>
      <QueryContent query={serviceInfoQuery} skeleton={<SkeletonList heights={[280, 280]} />}>
        {serviceInfo =>
          buildOfficialRules(serviceInfo).map(({ title, icon, paragraphs }) => (
            <Card key={title} className="gap-3 p-4">
              <IconHeading icon={icon} title={title} />
              {paragraphs.map(paragraph => (
                <Typography key={paragraph} color="contentMuted">
                  {paragraph}
                </Typography>
              ))}
            </Card>
          ))
        }
      </QueryContent>
    </ScrollScreen>
  );
}

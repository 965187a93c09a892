import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { DetailRow } from '../../components/List/DetailRow';
import { Artwork } from '../../components/Media/Artwork';
import { Typography } from '../../components/Text/Typography';
import type { EarningTopic } from './earningTopics';

export function EarningTopicCard({ title, artwork, summary, facts }: EarningTopic) {
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3.5">
        <Artwork name={artwork} size={52} />
        <View className="flex-1 gap-0.5">
          <Typography role="heading" variant="heading">
            {title}
          </Typography>
          <Typography variant="caption" color="contentMuted">
            {summary}
          </Typography>
        </View>
      </View>
      {facts.length > 0 && (
        <View className="-mb-1.5 border-t border-outline pt-1.5">
          {facts.map((fact, index) => (
            <DetailRow key={index} {...fact} />
          ))}
        </View>
      )}
    </Card>
  );
}

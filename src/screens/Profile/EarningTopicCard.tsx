import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { RowLayout } from '../../components/Layout/RowLayout';
import { DetailRow } from '../../components/List/DetailRow';
import { Artwork } from '../../components/Media/Artwork';
import { Typography } from '../../components/Text/Typography';
import type { EarningTopic } from './earningTopics';

export function EarningTopicCard({ title, artwork, summary, facts }: EarningTopic) {
  return (
    <Card className="gap-3 p-4">
      <RowLayout leading={<Artwork name={artwork} size={52} />}>
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        <Typography variant="caption" color="contentMuted">
          {summary}
        </Typography>
      </RowLayout>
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

import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Typography } from '../../components/Text/Typography';
import { fonts } from '../../theme/tokens';

export interface IntroSlideProps {
  illustration: ReactNode;
  leadIn: string;
  headline: string;
  message: string;
}

export function IntroSlide({ illustration, leadIn, headline, message }: IntroSlideProps) {
  return (
    <ScrollView
      contentContainerClassName="grow gap-3"
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
    >
      {illustration}
      <View className="grow gap-2.5 px-gutter">
        <View accessible role="heading">
          <Typography variant="title" style={{ fontFamily: fonts.body }}>
            {leadIn}
          </Typography>
          <Typography variant="display">{headline}</Typography>
        </View>
        <Typography variant="body" color="contentMuted">
          {message}
        </Typography>
      </View>
    </ScrollView>
  );
}

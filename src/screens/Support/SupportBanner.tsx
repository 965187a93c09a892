import { View } from 'react-native';

import { FeatureCard } from '../../components/Card/FeatureCard';
import { Decoration } from '../../components/Layout/Decoration';
import { Artwork } from '../../components/Media/Artwork';
import { Typography } from '../../components/Text/Typography';

export function SupportBanner() {
  return (
    <FeatureCard className="flex-row items-center gap-2 py-3.5 pl-[18px] pr-3">
      <View className="flex-1 gap-1">
        <Typography variant="heading">We're here to help</Typography>
        <Typography color="brandPale">Your questions and our answers, all in one place.</Typography>
      </View>
      <Decoration>
        <Artwork name="speechBubbles" size={80} />
      </Decoration>
    </FeatureCard>
  );
}

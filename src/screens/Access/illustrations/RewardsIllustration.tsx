import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gift from 'lucide-react-native/icons/gift';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import { Card } from '../../../components/Card/Card';
import { Artwork } from '../../../components/Media/Artwork';
import { Typography } from '../../../components/Text/Typography';
import { palette } from '../../../theme/tokens';
import { IllustrationCanvas } from './IllustrationCanvas';
import { Layer } from './Layer';
import { SampleRewardCard } from './SampleRewardCard';

const REQUEST_STEPS = ['Requested', 'Approved', 'Paid'];

export function RewardsIllustration() {
  return (
    <IllustrationCanvas>
      <Layer left={22} top={36} rotationDegrees={-13}>
        <SampleRewardCard label="Top-up" icon={Smartphone} gradient="teal" className="h-36 w-52" />
      </Layer>
      <Layer left={166} top={52} rotationDegrees={11}>
        <SampleRewardCard
          label="Payment"
          icon={Banknote}
          gradient="blue"
          className="h-36 w-[200px]"
        />
      </Layer>
      <Layer left={62} top={162} rotationDegrees={-4}>
        <SampleRewardCard
          label="Gift card"
          icon={Gift}
          gradient="pink"
          className="h-[170px] w-[268px]"
        />
      </Layer>
      <Layer left={182} top={160} rotationDegrees={5} floatDistance={-6}>
        <Artwork name="gift" size={146} />
      </Layer>
      <Layer left={16} top={226} floatDistance={8}>
        <Artwork name="xp" size={58} />
      </Layer>
      <Layer left={340} top={252} floatDistance={-8}>
        <Artwork name="xp" size={34} />
      </Layer>
      <Layer left={42} top={320}>
        <Card tone="success" className="w-[306px] flex-row justify-between px-4 py-3.5">
          {REQUEST_STEPS.map(step => (
            <View key={step} className="flex-row items-center gap-1.5">
              <CircleCheck size={17} color={palette.success} />
              <Typography variant="captionStrong" allowFontScaling={false}>
                {step}
              </Typography>
            </View>
          ))}
        </Card>
      </Layer>
    </IllustrationCanvas>
  );
}

import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { LinkButton } from '../../components/Button/LinkButton';
import { ScreenFrame } from '../../components/Layout/ScreenFrame';
import { Glow } from '../../components/Media/Glow';
import { useServices } from '../../services/ServicesContext';
import type { GuestScreenProps } from '../../types/guestStack';
import { GamesIllustration } from './illustrations/GamesIllustration';
import { MiningIllustration } from './illustrations/MiningIllustration';
import { RewardsIllustration } from './illustrations/RewardsIllustration';
import { IntroSlide, type IntroSlideProps } from './IntroSlide';
import { recordIntroSeen } from './introStorage';
import { PageDot } from './PageDot';

const SLIDES: IntroSlideProps[] = [
  {
    illustration: <GamesIllustration />,
    leadIn: 'Play a little,',
    headline: 'earn every day',
    message: 'Minutes in our games turn into XP, and you can see where every point came from.',
  },
  {
    illustration: <MiningIllustration />,
    leadIn: 'Tap once,',
    headline: 'mine for hours',
    message: 'Keep a streak, grab live drops and spend your tickets on draws you can check.',
  },
  {
    illustration: <RewardsIllustration />,
    leadIn: 'Save your XP,',
    headline: 'pick a reward',
    message: 'Choose a gift card, a payment or a top-up, and follow your request at every step.',
  },
];

export function IntroScreen({ navigation }: GuestScreenProps<'Intro'>) {
  const { keyValueStore, views } = useServices();
  const [pageIndex, setPageIndex] = useState(0);

  function finishIntro(): void {
    recordIntroSeen(keyValueStore);
    navigation.replace('Welcome');
  }

  const header = (
    <View className="flex-row items-center justify-between pl-gutter pr-3 pt-2">
      <View
        accessible
        aria-label={`Slide ${pageIndex + 1} of ${SLIDES.length}`}
        className="flex-row gap-1.5"
      >
        {SLIDES.map(({ headline }, index) => (
          <PageDot key={headline} isActive={index === pageIndex} />
        ))}
      </View>
      <LinkButton label="Skip" onPress={finishIntro} />
    </View>
  );
  const footer =
    pageIndex === SLIDES.length - 1 ? (
      <Button label="Get started" onPress={finishIntro} />
    ) : (
      <Button label="Next" variant="outline" onPress={() => setPageIndex(pageIndex + 1)} />
    );

  return (
    <ScreenFrame
      header={header}
      background={<Glow className="-inset-x-32 top-0 h-[72%]" opacity={0.62} />}
      footer={footer}
    >
      <views.PagerView pageIndex={pageIndex} onPageChange={setPageIndex}>
        {SLIDES.map(slide => (
          <IntroSlide key={slide.headline} {...slide} />
        ))}
      </views.PagerView>
    </ScreenFrame>
  );
}

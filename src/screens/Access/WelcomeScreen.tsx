import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { Artwork } from '../../components/Media/Artwork';
import { Glow } from '../../components/Media/Glow';
import { Typography } from '../../components/Text/Typography';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useStoreSelector } from '../../hooks/useStore';
import { selectSessionFailure } from '../../store/slices/sessionSlice';
import type { GuestScreenProps } from '../../types/guestStack';
import { ReferralCodeField } from './ReferralCodeField';
import { SessionFailureNotice } from './SessionFailureNotice';
import { isReferralInvalid, useReferralCheck } from './useReferralCheck';

export function WelcomeScreen({ navigation }: GuestScreenProps<'Welcome'>) {
  const isShortWindow = useIsShortWindow();
  const sessionFailure = useStoreSelector(selectSessionFailure);
  const isTitleVisible = !isShortWindow || sessionFailure === null;
  const referralCheck = useReferralCheck();
  const footer = (
    <View className="gap-3">
      <ReferralCodeField check={referralCheck} />
      <Button
        label="Create free account"
        className="mt-1.5"
        isDisabled={isReferralInvalid(referralCheck)}
        onPress={() => navigation.navigate('Registration')}
      />
      <Button label="Sign in" variant="outline" onPress={() => navigation.navigate('Login')} />
    </View>
  );

  return (
    <ScrollScreen
      background={<Glow className="-inset-x-32 -top-12 h-[76%]" opacity={0.62} />}
      footer={footer}
    >
      {sessionFailure && (
        <View className="pt-2">
          <SessionFailureNotice failure={sessionFailure} />
        </View>
      )}
      <View className="grow items-center justify-center gap-3 pt-3">
        <Artwork name="logo" size={isShortWindow ? 84 : 128} />
        {isTitleVisible && (
          <>
            <Typography role="heading" variant="display">
              Playlode
            </Typography>
            <Typography variant="body" color="contentMuted" className="text-center">
              Play, mine and win your way{'\n'}to gift cards, cash and top-ups.
            </Typography>
          </>
        )}
      </View>
    </ScrollScreen>
  );
}

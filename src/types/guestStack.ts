import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PlayerStackParams } from './playerStack';

interface VerifiedEmail {
  email: string;
  verificationToken: string;
}

export type GuestStackParams = {
  Intro: undefined;
  Welcome: undefined;
  Login: undefined;
  Registration: undefined;
  PasswordRecovery: { email: string };
  CodeEntry: { email: string; purpose: 'registration' | 'passwordReset' };
  NameAndAvatar: VerifiedEmail;
  NewPassword: VerifiedEmail;
  Legal: PlayerStackParams['Legal'];
};

export type GuestScreenProps<Name extends keyof GuestStackParams> = NativeStackScreenProps<
  GuestStackParams,
  Name
>;

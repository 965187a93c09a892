import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type GuestStackParams = {
  Login: undefined;
};

export type GuestScreenProps<Name extends keyof GuestStackParams> = NativeStackScreenProps<
  GuestStackParams,
  Name
>;

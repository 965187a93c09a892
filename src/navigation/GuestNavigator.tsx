import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useStoreSelector } from '../hooks/useStore';
import { CodeEntryScreen } from '../screens/Access/CodeEntryScreen';
import { IntroScreen } from '../screens/Access/IntroScreen';
import { hasSeenIntro } from '../screens/Access/introStorage';
import { LoginScreen } from '../screens/Access/LoginScreen';
import { NameAndAvatarScreen } from '../screens/Access/NameAndAvatarScreen';
import { NewPasswordScreen } from '../screens/Access/NewPasswordScreen';
import { PasswordRecoveryScreen } from '../screens/Access/PasswordRecoveryScreen';
import { RegistrationDraftProvider } from '../screens/Access/RegistrationDraftProvider';
import { RegistrationScreen } from '../screens/Access/RegistrationScreen';
import { WelcomeScreen } from '../screens/Access/WelcomeScreen';
import { LegalScreen } from '../screens/Legal/LegalScreen';
import { useServices } from '../services/ServicesContext';
import { selectSessionFailure } from '../store/slices/sessionSlice';
import type { GuestStackParams } from '../types/guestStack';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<GuestStackParams>();

export function GuestNavigator() {
  const { keyValueStore } = useServices();
  const sessionFailure = useStoreSelector(selectSessionFailure);
  const isFirstLaunch = !hasSeenIntro(keyValueStore) && sessionFailure === null;
  return (
    <RegistrationDraftProvider>
      <Stack.Navigator
        initialRouteName={isFirstLaunch ? 'Intro' : 'Welcome'}
        screenOptions={STACK_OPTIONS}
      >
        <Stack.Screen name="Intro" component={IntroScreen} />
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Login" component={LoginScreen} />
        <Stack.Screen name="Registration" component={RegistrationScreen} />
        <Stack.Screen name="PasswordRecovery" component={PasswordRecoveryScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        <Stack.Screen name="NameAndAvatar" component={NameAndAvatarScreen} />
        <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </RegistrationDraftProvider>
  );
}

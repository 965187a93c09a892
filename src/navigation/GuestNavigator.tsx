import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { LoginScreen } from '../screens/Access/LoginScreen';
import type { GuestStackParams } from '../types/guestStack';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<GuestStackParams>();

export function GuestNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Login" component={LoginScreen} />
    </Stack.Navigator>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { GuestStackParams } from '../types/guestStack';
import type { OperatorStackParams } from '../types/operatorStack';
import type { PlayerStackParams } from '../types/playerStack';

export const useGuestNavigation = useNavigation<NativeStackNavigationProp<GuestStackParams>>;
export const usePlayerNavigation = useNavigation<NativeStackNavigationProp<PlayerStackParams>>;
export const useOperatorNavigation = useNavigation<NativeStackNavigationProp<OperatorStackParams>>;

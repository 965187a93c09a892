import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/ServicesContext';

/** While the screen is focused, Android Back calls `onPress` instead of leaving it. */
export function useBackPress(onPress: () => void): void {
  const { backButton } = useServices();
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (isFocused) {
      return backButton.interceptPresses(() => handlePress());
    }
  }, [backButton, isFocused]);
}

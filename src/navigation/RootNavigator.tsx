import { DarkTheme, NavigationContainer } from '@react-navigation/native';

import { SheetHost } from '../components/Sheet/SheetHost';
import { useStoreSelector } from '../hooks/useStore';
import { selectSessionStatus } from '../store/slices/sessionSlice';
import { palette } from '../theme/tokens';
import { GuestNavigator } from './GuestNavigator';
import { HomeProvider } from './HomeProvider';
import { PlayerNavigator } from './PlayerNavigator';
import { SessionEffects } from './SessionEffects';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.canvas },
};

export function RootNavigator() {
  const sessionStatus = useStoreSelector(selectSessionStatus);
  if (sessionStatus === 'restoring') {
    return null;
  }
  return (
    // The key discards the screens and open sheets of the previous session.
    <NavigationContainer key={sessionStatus} theme={NAVIGATION_THEME}>
      {sessionStatus === 'guest' ? (
        <SheetHost>
          <GuestNavigator />
        </SheetHost>
      ) : (
        <HomeProvider>
          <SheetHost>
            <PlayerNavigator />
            <SessionEffects />
          </SheetHost>
        </HomeProvider>
      )}
    </NavigationContainer>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { ScreenFrame } from '../../components/Layout/ScreenFrame';
import { useBackPress } from '../../hooks/useBackPress';
import { usePlayerNavigation } from '../../hooks/useNavigators';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { useServices } from '../../services/ServicesContext';
import type { GameSessionTerms } from '../../store/api/generatedApi';
import { selectIsForeground } from '../../store/slices/connectivitySlice';
import { openGameResult } from '../../store/slices/gameSessionQueueSlice';
import { resolveGameUrl } from '../../utils/resolveGameUrl';
import { GameLoadFailure } from './GameLoadFailure';
import { GameLoading } from './GameLoading';
import { IdleOverlay } from './IdleOverlay';
import { LeaveGameSheet } from './LeaveGameSheet';
import { LivePlayerBar } from './LivePlayerBar';
import { useGamePage } from './useGamePage';
import { useSessionRecorder } from './useSessionRecorder';

interface RunningGameProps {
  terms: GameSessionTerms;
  coverUrl: string | null;
}

export function RunningGame({ terms, coverUrl }: RunningGameProps) {
  const navigation = usePlayerNavigation();
  const dispatch = useStoreDispatch();
  const { apiUrl, views } = useServices();
  const isForeground = useStoreSelector(selectIsForeground);
  const isFocused = useIsFocused();
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const page = useGamePage();
  const isPlaying = page.status === 'loaded' && isForeground && isFocused && !isConfirmingExit;
  const { timer, handleMessage } = useSessionRecorder(terms, isPlaying);

  function exitGame(): void {
    if (timer.getPlayedSeconds() > 0) {
      dispatch(openGameResult({ gameSessionId: terms.gameSessionId }));
    }
    navigation.popTo('Tabs', { screen: 'Games' });
  }

  function requestExit(): void {
    if (page.status === 'loaded' || timer.getPlayedSeconds() > 0) {
      setIsConfirmingExit(true);
    } else {
      exitGame();
    }
  }

  function cancelExit(): void {
    setIsConfirmingExit(false);
  }

  // When the screen regains focus, this listener is added after the open sheet's and overrides it.
  useBackPress(isConfirmingExit ? cancelExit : requestExit);

  return (
    <ScreenFrame header={<LivePlayerBar terms={terms} timer={timer} onClose={requestExit} />}>
      {page.status === 'failed' ? (
        <GameLoadFailure playedSeconds={timer.getPlayedSeconds()} onRetry={page.reloadPage} />
      ) : (
        <View className="flex-1 overflow-hidden rounded-feature">
          <views.GameView
            key={page.loadCount}
            url={resolveGameUrl(apiUrl, terms.gameUrl)}
            title={terms.gameTitle}
            onLoad={page.handleLoad}
            onLoadError={page.handleLoadError}
            onProcessTerminated={page.handleTermination}
            onMessage={handleMessage}
            onTouch={timer.recordInput}
          />
          {page.status === 'loading' && <GameLoading coverUrl={coverUrl} />}
          <IdleOverlay timer={timer} onFinish={exitGame} />
        </View>
      )}
      {isConfirmingExit && (
        <LeaveGameSheet terms={terms} timer={timer} onLeave={exitGame} onClose={cancelExit} />
      )}
    </ScreenFrame>
  );
}

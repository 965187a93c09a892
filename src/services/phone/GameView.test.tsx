import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { GameViewProps } from '../nativeViews';
import { GameView } from './GameView';

const GAME_TITLE = 'Neon Snake';
const GAME_URL = 'https://games.test/neon-snake/';
const FOREIGN_URLS = [
  'https://other.test/',
  'https://games.test.other.test/',
  'https://games.test@other.test/',
  'https://games.test:8443/',
  'http://games.test/neon-snake/',
  'file:///game.html',
  'mailto:player@other.test',
];

const mockDecideNavigation = jest.fn();

// The library ships no mock, so its JavaScript runs over a mock of the native module.
jest.mock('react-native-webview/src/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: (isAllowed: boolean) => mockDecideNavigation(isAllowed),
}));

function renderGameView(): GameViewProps {
  const props: GameViewProps = {
    url: GAME_URL,
    title: GAME_TITLE,
    onLoad: jest.fn(),
    onLoadError: jest.fn(),
    onMessage: jest.fn(),
    onTouch: jest.fn(),
    onProcessTerminated: jest.fn(),
  };
  render(<GameView {...props} />);
  return props;
}

function emitNativeEvent(eventName: string, nativeEvent: object = {}): void {
  fireEvent(screen.getByLabelText(GAME_TITLE), eventName, {
    nativeEvent,
    persist: jest.fn(),
    isDefaultPrevented: () => false,
  });
}

beforeEach(() => jest.clearAllMocks());

describe('isolation', () => {
  test('requests the game without headers', () => {
    renderGameView();

    expect(screen.getByLabelText(GAME_TITLE)).toHaveProp('newSource', { uri: GAME_URL });
  });

  test.each(['sharedCookiesEnabled', 'thirdPartyCookiesEnabled', 'allowFileAccess'])(
    'disables %s',
    propName => {
      renderGameView();

      expect(screen.getByLabelText(GAME_TITLE)).toHaveProp(propName, false);
    },
  );

  test('intercepts new windows', () => {
    renderGameView();

    expect(screen.getByLabelText(GAME_TITLE)).toHaveProp('hasOnOpenWindowEvent', true);
  });
});

describe('navigation', () => {
  test("allows a page on the game's origin", () => {
    renderGameView();

    emitNativeEvent('shouldStartLoadWithRequest', { url: `${GAME_URL}level-2.html` });

    expect(mockDecideNavigation).toHaveBeenCalledWith(true);
  });

  describe.each(FOREIGN_URLS)('to %s', url => {
    beforeEach(() => {
      renderGameView();
      emitNativeEvent('shouldStartLoadWithRequest', { url });
    });

    test('is blocked', () => {
      expect(mockDecideNavigation).toHaveBeenCalledWith(false);
    });

    test('is not passed to another app', () => {
      expect(Linking.canOpenURL).not.toHaveBeenCalled();
    });
  });

  test('reports a load error when a page on another origin starts loading', () => {
    const { onLoadError } = renderGameView();

    emitNativeEvent('loadingStart', { url: 'https://other.test/' });

    expect(onLoadError).toHaveBeenCalledTimes(1);
  });
});

describe('loading', () => {
  test('reports a finished load', () => {
    const { onLoad } = renderGameView();

    emitNativeEvent('loadingStart', { url: GAME_URL });
    emitNativeEvent('loadingFinish', { url: GAME_URL });

    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  test.each(['loadingError', 'httpError'])('reports %s as a load error', eventName => {
    const { onLoadError } = renderGameView();

    emitNativeEvent(eventName, { url: GAME_URL });

    expect(onLoadError).toHaveBeenCalledTimes(1);
  });

  test('does not report an HTTP error page as loaded', () => {
    const { onLoad } = renderGameView();

    emitNativeEvent('httpError', { url: GAME_URL, statusCode: 404 });
    emitNativeEvent('loadingFinish', { url: GAME_URL });

    expect(onLoad).not.toHaveBeenCalled();
  });

  test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'reports %s as a terminated process',
    eventName => {
      const { onProcessTerminated } = renderGameView();

      emitNativeEvent(eventName);

      expect(onProcessTerminated).toHaveBeenCalledTimes(1);
    },
  );
});

describe('input', () => {
  // iOS reports the sender's URL; Android reports only its origin.
  test.each([GAME_URL, 'https://games.test'])('delivers a message from %s', url => {
    const { onMessage } = renderGameView();

    emitNativeEvent('message', { url, data: '{"type":"activity"}' });

    expect(onMessage).toHaveBeenCalledWith('{"type":"activity"}');
  });

  test.each(FOREIGN_URLS)('discards a message from %s', url => {
    const { onMessage } = renderGameView();

    emitNativeEvent('message', { url, data: '{"type":"activity"}' });

    expect(onMessage).not.toHaveBeenCalled();
  });

  test('reports a touch', () => {
    const { onTouch } = renderGameView();

    emitNativeEvent('touchStart');

    expect(onTouch).toHaveBeenCalledTimes(1);
  });
});

import NativeClipboard from '@react-native-clipboard/clipboard';

import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test('copies the text to the system clipboard', () => {
  clipboard.copyText('K7MP4XQ2');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('K7MP4XQ2');
});

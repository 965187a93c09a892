import { Share } from 'react-native';

import { shareSheet } from './shareSheet';

test('opens the share sheet with the message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.shareText('Join with K7MP4XQ2');

  expect(Share.share).toHaveBeenLastCalledWith({ message: 'Join with K7MP4XQ2' });
});

test.each([
  ['sharedAction', true],
  ['dismissedAction', false],
] as const)('%s resolves to %s', async (action, expectedResult) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action });

  expect(await shareSheet.shareText('Join with K7MP4XQ2')).toBe(expectedResult);
});

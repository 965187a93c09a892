import { callApi } from '../support/devServer';
import { playThroughApi } from '../support/games';
import { registerFriend } from '../support/referrals';
import { captureSection, captureState } from './support/capture';
import { seedContent, test } from './support/fixtures';
import { createPlayer } from './support/users';

const FRIENDS = [
  { name: 'Amara', avatarKey: 'avatar-02', games: ['Gem Merge', 'Sky Stack', 'Neon Snake'] },
  { name: 'Maximiliana_Woodward', avatarKey: 'avatar-04', games: ['Gem Merge', 'Sky Stack'] },
  { name: 'Tomasz', avatarKey: 'avatar-03', games: ['Neon Snake'] },
];

test.beforeEach(seedContent);

test('friends', async ({ phone }) => {
  const referrer = await createPlayer();
  for (const { name, avatarKey, games } of FRIENDS) {
    const friend = await registerFriend(referrer, name, avatarKey);
    for (const title of games) {
      await playThroughApi(friend, title, 600);
    }
  }
  await phone.launchAs(referrer);
  await phone.getButton(/Invite friends/).click();
  await captureState(phone, 'refer', '60 XP to the bonus');
  await captureSection(phone, 'refer-friends', 'Your friends');
});

test('own bonus', async ({ phone }) => {
  const player = await registerFriend(await createPlayer(), 'Noor');
  await callApi(player, 'POST /streak/claim');
  await playThroughApi(player, 'Gem Merge', 600);
  await phone.launchAs(player);
  await phone.getButton(/Invite friends/).click();
  await captureState(phone, 'refer-own-bonus', 'Invite your first friend');
});

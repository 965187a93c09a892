import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/memoryApi/routes';
import {
  emitSocketEvent,
  launchApp,
  pressControl,
  relaunchApp,
  setAirplaneMode,
} from '../../../test/appSteps';
import { createSignedInPhone } from '../../../test/testPhone';
import type { ReferralSummary, ReferredFriend } from '../../store/api/generatedApi';

const SHARE_ROUTE = 'POST /tasks/share';

const SUMMARY: ReferralSummary = { friendCount: 0, xpEarned: 0, ownProgressXp: null };

const FRIEND: ReferredFriend = {
  id: 'friend-1',
  displayName: 'Amara',
  avatarKey: 'avatar-02',
  isDeleted: false,
  progressXp: 40,
  referrerXp: 0,
  createdAt: '2027-01-05T12:00:00Z',
};

async function createPhone(summary: Partial<ReferralSummary> = {}, friends: ReferredFriend[] = []) {
  const phone = await createSignedInPhone();
  phone.api.handlers['GET /referrals'] = () => ({ ...SUMMARY, ...summary });
  phone.api.handlers['GET /referrals/friends'] = () => ({ items: friends, nextCursor: null });
  phone.api.handlers[SHARE_ROUTE] = () => ({});
  return phone;
}

async function openRefer(phone) {
  await launchApp(phone);
  await pressControl(/Invite friends/);
  return phone;
}

test('the code is copied to the clipboard', async () => {
  const phone = await openRefer(await createPhone());

  await pressControl('Copy code');

  expect(phone.services.clipboard.copyText).toHaveBeenCalledWith('K7M2QX9A');
});

test("the invitation has the code and the server's terms", async () => {
  const phone = await createPhone();
  phone.api.home.referralTerms = { thresholdXp: 150, bonusXp: 300, perkPercent: 7 };
  await openRefer(phone);

  await pressControl('Share my code');

  expect(phone.services.shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/K7M2QX9A.*300 XP.*150 XP/),
  );
});

test('a completed share is reported', async () => {
  const phone = await openRefer(await createPhone());

  await pressControl('Share my code');

  expect(phone.api.listRequests(SHARE_ROUTE)).toHaveLength(1);
});

test('a dismissed share is not reported', async () => {
  const phone = await openRefer(await createPhone());
  phone.services.shareSheet.shareText.mockResolvedValue(false);

  await pressControl('Share my code');

  expect(phone.api.listRequests(SHARE_ROUTE)).toHaveLength(0);
});

test('a failure of the share sheet is shown', async () => {
  const phone = await openRefer(await createPhone());
  phone.services.shareSheet.shareText.mockRejectedValue(new Error('No activity'));

  await pressControl('Share my code');

  expect(screen.getByText("Sharing didn't work. Try again.")).toBeOnTheScreen();
});

describe('the retry of a failed report', () => {
  let phone;

  beforeEach(async () => {
    phone = await openRefer(await createPhone());
    phone.api.handlers[SHARE_ROUTE] = () => createErrorResponse(500, 'internal_error');
    await pressControl('Share my code');
    await pressControl('Try again');
  });

  test('sends the report again', () => {
    expect(phone.api.listRequests(SHARE_ROUTE)).toHaveLength(2);
  });

  test('does not reopen the share sheet', () => {
    expect(phone.services.shareSheet.shareText).toHaveBeenCalledTimes(1);
  });
});

test('sharing is disabled offline', async () => {
  const phone = await openRefer(await createPhone());

  await setAirplaneMode(phone, true);

  expect(screen.getByRole('button', { name: 'Share my code' })).toBeDisabled();
});

test('a friend below the threshold shows the remaining XP', async () => {
  await openRefer(await createPhone({}, [FRIEND]));

  expect(screen.getByText('60 XP to the bonus')).toBeOnTheScreen();
});

test('a friend at the threshold shows the XP paid to the referrer', async () => {
  await openRefer(await createPhone({}, [{ ...FRIEND, progressXp: 100, referrerXp: 212 }]));

  expect(screen.getByText('+212')).toBeOnTheScreen();
});

test('a deleted friend shows no pending bonus', async () => {
  await openRefer(await createPhone({}, [{ ...FRIEND, isDeleted: true }]));

  expect(screen.queryByText('60 XP to the bonus')).not.toBeOnTheScreen();
});

test.each([
  [null, 0],
  [0, 1],
  [100, 0],
])('ownProgressXp=%s shows %i pending bonuses', async (ownProgressXp, expectedCount) => {
  await openRefer(await createPhone({ ownProgressXp }));

  expect(screen.queryAllByText('Your 200 XP is waiting')).toHaveLength(expectedCount);
});

test('the next page of friends is appended', async () => {
  const phone = await createPhone();
  phone.api.handlers['GET /referrals/friends'] = ({ query }) =>
    query.get('cursor') === 'page-2'
      ? { items: [{ ...FRIEND, id: 'friend-2', displayName: 'Tomasz' }], nextCursor: null }
      : { items: [FRIEND], nextCursor: 'page-2' };
  await openRefer(phone);

  await pressControl('Show more');

  expect(screen.getAllByText(/^(Amara|Tomasz)$/)).toHaveLength(2);
});

test('a balance event refreshes the earned XP', async () => {
  const phone = await openRefer(await createPhone());
  phone.api.handlers['GET /referrals'] = () => ({ ...SUMMARY, xpEarned: 1202 });

  await emitSocketEvent(phone, 'balanceChanged', { xpBalance: 1202, ticketBalance: 0 });

  expect(screen.getByText('1,202 XP')).toBeOnTheScreen();
});

test.each(['GET /referrals', 'GET /referrals/friends'])(
  'a 5xx from %s can be tried again',
  async route => {
    const phone = await createPhone({}, [FRIEND]);
    jest
      .spyOn(phone.api.handlers, route)
      .mockReturnValueOnce(createErrorResponse(500, 'internal_error'));
    await openRefer(phone);

    await pressControl('Try again');

    expect(screen.getByText('Amara')).toBeOnTheScreen();
  },
);

test('an offline launch shows the cached friends', async () => {
  const phone = await openRefer(await createPhone({}, [FRIEND]));
  await setAirplaneMode(phone, true);

  await relaunchApp(phone);
  await pressControl(/Invite friends/);

  expect(screen.getByText('Amara')).toBeOnTheScreen();
});

import {
  advanceServerClock,
  callApi,
  createReturningUser,
  createUser,
  getServerTime,
} from '../support/devServer';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { createDraw, createDrop, enterDraw, openPrizes } from '../support/prizes';

const HOUR = 3600;
const BALANCES = { xpBalance: 3420, ticketBalance: 18 };

async function getTimestamp(offsetSeconds: number) {
  return (await getServerTime(offsetSeconds)).toISOString();
}

async function captureState(phone: Phone, visibleText: string | RegExp, name: string) {
  await expect(phone.getText(visibleText).last()).toBeVisible();
  await phone.saveScreenshot(name);
}

/** Display names are unique, and every viewport size runs on one database. */
function createUniqueName(prefix: string) {
  return `${prefix}${Date.now() % 10_000}`;
}

function createRival(namePrefix: string) {
  return createUser({ displayName: createUniqueName(namePrefix), ticketBalance: 5000 });
}

test('drops', async ({ phone }) => {
  const liveDrop = await createDrop({
    title: 'Lunch drop',
    quantity: 12,
    closesAt: await getTimestamp(728),
  });
  const exhaustedDrop = await createDrop({ title: 'Flash drop', amount: 100, quantity: 1 });
  for (const drop of [liveDrop, liveDrop, liveDrop, exhaustedDrop]) {
    await callApi(await createUser(), `POST /drops/${drop.id}/grab`);
  }
  await createDrop({
    title: 'Sunset drop',
    currency: 'ticket',
    amount: 2,
    opensAt: await getTimestamp(6 * HOUR),
    closesAt: await getTimestamp(8 * HOUR),
  });

  await phone.launchAs(
    await createReturningUser({ ...BALANCES, displayName: createUniqueName('Nova') }),
  );
  await phone.getButton('Grab Lunch drop').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('home-drop');
  await phone.getTab('Prizes').click();
  await captureState(phone, '9 of 12 left', 'drops-live');
  await phone.setAirplaneMode(true);
  await captureState(phone, "You're offline", 'drops-offline');
  await phone.setAirplaneMode(false);
  await phone.getButton('Grab Lunch drop').click();
  await captureState(phone, 'Grabbed', 'drops-grabbed');
});

test('entering a draw', async ({ phone }) => {
  const user = await createReturningUser({ ...BALANCES, ticketBalance: 21 });
  const jackpot = await createDraw({
    prizeTitle: 'Crystal jackpot',
    prizeXp: 5000,
    closesAt: await getTimestamp(4.3 * HOUR),
  });
  const quickDraw = await createDraw({
    prizeTitle: 'Quick draw',
    prizeXp: 300,
    ticketCost: 1,
    maxEntriesPerUser: 3,
  });
  await createDraw({ prizeTitle: 'Ticket rain', prizeXp: null, prizeTickets: 25, ticketCost: 5 });
  await enterDraw(user, jackpot, 2);
  await enterDraw(user, quickDraw, 3);
  for (const namePrefix of ['Mika', 'Zuri', 'Noor', 'Ren', 'Diego', 'Amara']) {
    const rival = await createRival(namePrefix);
    await enterDraw(rival, jackpot, 10);
    await enterDraw(rival, quickDraw, 3);
  }

  await openPrizes(phone, user, 'Draws');
  await captureState(phone, '2 of 10', 'draws-open');
  await phone.getButton('Enter Crystal jackpot').click();
  await phone.getButton('Max').click();
  await captureState(phone, 'Enter 4 times', 'draw-entry');
  await phone.getButton('More entries').click();
  await captureState(phone, 'Not enough', 'draw-entry-too-few-tickets');
  await phone.getButton('Fewer entries').click();
  await phone.getButton('Enter 4 times').click();
  await expect(phone.getButton('Done')).toBeInViewport();
  await captureState(phone, "You're in!", 'draw-entry-done');
  await phone.getButton('Done').click();
  await captureState(phone, 'You need 3 more tickets.', 'draws-too-few-tickets');
  await phone.getButton('Open Crystal jackpot').click();
  await captureState(phone, 'Sealed until the draw', 'draw-open');
  await phone.getButton('Official rules').click();
  await captureState(phone, 'Sponsor', 'official-rules');
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();

  // Only the phone's clock advances, so the server has no result yet.
  await phone.page.evaluate(
    seconds => window.devControls.phone.clock.advanceTime(seconds),
    5 * HOUR,
  );
  await captureState(phone, 'Drawing the winner…', 'draws-drawing');
});

test('results', async ({ phone }) => {
  // Reduce Motion would hide the confetti.
  await phone.page.emulateMedia({ reducedMotion: 'no-preference' });
  const user = await createReturningUser(BALANCES);
  const wonDraw = await createDraw({ prizeTitle: 'Midweek jackpot', prizeTickets: 5 });
  const lostDraw = await createDraw({
    prizeTitle: 'Gem rush',
    prizeXp: 750,
    ticketCost: 1,
    maxEntriesPerUser: 5000,
  });
  const cancelledDraw = await createDraw({ prizeTitle: 'Bonus round' });
  const emptyDraw = await createDraw({ prizeTitle: 'Early bird' });
  await enterDraw(user, wonDraw, 3);
  await enterDraw(await createRival('Wanderlust_Marco'), lostDraw, 4999);
  await enterDraw(user, lostDraw, 1);
  await enterDraw(user, cancelledDraw, 2);
  await callApi(
    await createUser({ role: 'operator' }),
    `POST /operator/draws/${cancelledDraw.id}/cancel`,
  );
  await advanceServerClock(HOUR);

  await openPrizes(phone, user, 'Winners');
  await captureState(phone, 'You won!', 'winners');
  const results = [
    { draw: wonDraw, name: 'draw-won' },
    { draw: lostDraw, name: 'draw-lost' },
    { draw: cancelledDraw, name: 'draw-cancelled' },
    { draw: emptyDraw, name: 'draw-no-winner' },
  ];
  for (const { draw, name } of results) {
    await phone.getButton(new RegExp(draw.prizeTitle)).first().click();
    await captureState(phone, 'Official rules', name);
    await phone.getButton('Back').click();
  }

  await phone.page.route(`**/draws/${lostDraw.id}`, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), seed: wonDraw.seedHash } });
  });
  await phone
    .getButton(/Gem rush/)
    .first()
    .click();
  await phone.getButton('Tell support').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('draw-check-failed');
  await phone.getButton('Back').click();
  await phone.getButton(/You won!/).click();
  await phone.getButton('Show the proof').click();
  await phone.getButton('Official rules').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('draw-proof');
});

test('empty sections', async ({ phone }) => {
  await phone.page.route(/\/(drops|draws|draws\/past)\??$/, async route =>
    route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
  );
  await openPrizes(phone, await createReturningUser({ xpBalance: 1_234_567 }), 'Drops');
  await captureState(phone, 'No drops right now', 'drops-empty');
  await phone.getButton('See the draws').click();
  await captureState(phone, 'No open draws', 'draws-empty');
  await phone.getButton('See past winners').click();
  await captureState(phone, 'No winners yet', 'winners-empty');
});

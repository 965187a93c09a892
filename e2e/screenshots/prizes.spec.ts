import { advanceServerClock, callApi, getServerTime } from '../support/devServer';
import { createDraw, createDrop, enterDraw, openPrizes } from '../support/prizes';
import { captureOffline, captureSection, captureState, saveScreenshot } from './support/capture';
import { expect, test } from './support/fixtures';
import { createOperator, createPlayer } from './support/users';

const HOUR = 3600;

async function getTimestamp(offsetSeconds: number) {
  return (await getServerTime(offsetSeconds)).toISOString();
}

test('drops', async ({ phone }) => {
  const liveDrop = await createDrop({
    title: 'Lunch drop',
    quantity: 12,
    closesAt: await getTimestamp(728),
  });
  const exhaustedDrop = await createDrop({ title: 'Flash drop', amount: 100, quantity: 1 });
  for (const name of ['Mika', 'Zuri', 'Noor']) {
    await callApi(await createPlayer(name), `POST /drops/${liveDrop.id}/grab`);
  }
  await callApi(await createPlayer('Amara'), `POST /drops/${exhaustedDrop.id}/grab`);
  await createDrop({
    title: 'Sunset drop',
    currency: 'ticket',
    amount: 2,
    opensAt: await getTimestamp(6 * HOUR),
    closesAt: await getTimestamp(8 * HOUR),
  });

  await openPrizes(phone, await createPlayer(), 'Drops');
  await captureState(phone, 'drops-live', '9 of 12 left');
  await captureOffline(phone, 'drops-offline');
  await phone.getButton('Grab Lunch drop').click();
  await captureState(phone, 'drops-grabbed', 'Grabbed');
});

test('entering a draw', async ({ phone }) => {
  const user = await createPlayer('NovaRider', { ticketBalance: 21 });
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
  for (const name of ['Mika', 'Zuri', 'Noor', 'Ren', 'Diego', 'Amara']) {
    const rival = await createPlayer(name, { ticketBalance: 50 });
    await enterDraw(rival, jackpot, 10);
    await enterDraw(rival, quickDraw, 3);
  }

  await openPrizes(phone, user, 'Draws');
  await captureState(phone, 'draws-open', '2 of 10');
  await phone.getButton('Enter Crystal jackpot').click();
  await phone.getButton('Max').click();
  await captureState(phone, 'draw-entry', 'Enter 4 times');
  await phone.getButton('More entries').click();
  await captureState(phone, 'draw-entry-too-few-tickets', 'Not enough');
  await phone.getButton('Fewer entries').click();
  await phone.getButton('Enter 4 times').click();
  await captureState(phone, 'draw-entry-done', "You're in!");
  await phone.getButton('Done').click();
  await captureState(phone, 'draws-too-few-tickets', 'You need 3 more tickets.');
  await phone.getButton('Open Crystal jackpot').click();
  await captureState(phone, 'draw-open', 'Sealed until the draw');
  await phone.getButton('Official rules').click();
  await captureState(phone, 'official-rules', 'Sponsor');
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();

  // Only the phone's clock advances, so the server has no result yet.
  await phone.page.evaluate(
    seconds => window.devControls.phone.clock.advanceTime(seconds),
    5 * HOUR,
  );
  await expect(phone.getText('Drawing the winner…').first()).toBeVisible();
  await saveScreenshot(phone, 'draws-drawing');
});

test('results', async ({ phone }) => {
  const user = await createPlayer('NovaRider', { xpBalance: 1_234_567, ticketBalance: 18 });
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
  await enterDraw(
    await createPlayer('Maximiliana_Woodward', { ticketBalance: 4999 }),
    lostDraw,
    4999,
  );
  await enterDraw(user, lostDraw, 1);
  await enterDraw(user, cancelledDraw, 2);
  await callApi(await createOperator(), `POST /operator/draws/${cancelledDraw.id}/cancel`);
  await advanceServerClock(HOUR);

  await openPrizes(phone, user, 'Winners');
  await captureState(phone, 'winners', 'You won!');
  const results = [
    { draw: wonDraw, name: 'draw-won' },
    { draw: lostDraw, name: 'draw-lost' },
    { draw: cancelledDraw, name: 'draw-cancelled' },
    { draw: emptyDraw, name: 'draw-no-winner' },
  ];
  for (const { draw, name } of results) {
    await phone.getButton(new RegExp(draw.prizeTitle)).first().click();
    await captureState(phone, name, 'Official rules');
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
  await captureSection(phone, 'draw-check-failed', 'Tell support');
  await phone.getButton('Back').click();
  await phone.getButton(/You won!/).click();
  await phone.getButton('Show the proof').click();
  await captureSection(phone, 'draw-proof', 'Official rules');
});

import type { Route } from '@playwright/test';

import { callApi, createReturningUser, createUser } from './support/devServer';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { createDrop, openPrizes } from './support/prizes';

function getDropRow(phone: Phone, title: string) {
  return phone.getText(`${title} · 25 XP`).locator('../..');
}

test('acceptance 5: of two players who grab the last unit together, one sees "All gone"', async ({
  phone,
  secondPhone,
}) => {
  await createDrop({ title: 'Last one', quantity: 1 });
  const phones = [phone, secondPhone];
  const users = [await createReturningUser(), await createReturningUser()] as const;
  await phone.launchAs(users[0]);
  await secondPhone.launchAs(users[1]);

  // Holds the first request until the second is sent, so that they reach the server together.
  const heldRoutes: Route[] = [];
  for (const eachPhone of phones) {
    await eachPhone.page.route('**/grab', async route => {
      heldRoutes.push(route);
      if (heldRoutes.length === phones.length) {
        await Promise.all(heldRoutes.map(heldRoute => heldRoute.continue()));
      }
    });
    await eachPhone.getButton('Grab Last one').click();
  }

  const outcomes = await Promise.all(
    phones.map(eachPhone =>
      getDropRow(eachPhone, 'Last one')
        .getByText(/^(Grabbed|All gone)$/)
        .innerText(),
    ),
  );
  const accounts = await Promise.all(users.map(user => callApi(user, 'GET /me')));
  const results = accounts.map(({ xpBalance }, index) => `${outcomes[index]}: ${xpBalance} XP`);
  expect(results.sort()).toEqual(['All gone: 0 XP', 'Grabbed: 25 XP']);
});

test('a second browser sees "All gone" without refreshing', async ({ phone, secondPhone }) => {
  await createDrop({ title: 'Flash drop', quantity: 1 });
  await phone.launchAs(await createReturningUser());
  await secondPhone.launchAs(await createReturningUser());
  await expect(secondPhone.getButton('Grab Flash drop')).toBeEnabled();

  await phone.getButton('Grab Flash drop').click();

  await expect(getDropRow(secondPhone, 'Flash drop')).toContainText('All gone');
});

test("another player's grab lowers the count on screen", async ({ phone }) => {
  const drop = await createDrop({ title: 'Busy drop', quantity: 77 });
  await openPrizes(phone, await createReturningUser(), 'Drops');
  await expect(phone.getText('77 of 77 left')).toBeVisible();

  await callApi(await createUser(), `POST /drops/${drop.id}/grab`);

  await expect(phone.getText('76 of 77 left')).toBeVisible();
});

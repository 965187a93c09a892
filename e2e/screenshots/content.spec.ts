import {
  chooseOption,
  fillFields,
  openContent,
  openNewForm,
  submitNewForm,
} from '../support/content';
import { createReturningUser } from '../support/devServer';
import { expect, test } from '../support/fixtures';
import { createMissingGames } from '../support/games';
import type { Phone } from '../support/Phone';
import { createDraw, enterDraw } from '../support/prizes';

const FORM_INPUTS: Record<string, Record<string, string>> = {
  Games: {
    'Cover address': '/games/sky-stack/cover.png',
    'Game address': '/games/sky-stack/index.html',
    Name: 'Sky Stack',
  },
  Tasks: { 'Ticket reward': '1', 'Minutes to play': '15', Name: 'Play 15 minutes' },
  Drops: { Name: 'Lunch drop' },
  Draws: { 'Ticket prize': '10', 'XP prize': '2,500', Name: 'Weekend jackpot' },
  Arenas: { Name: 'Ruby Rumble' },
  Catalogue: { 'Cost in XP': '7,500', Value: '7.50', Name: 'Coffee card' },
};

async function captureSheet(phone: Phone, buttonName: string, screenshotName: string) {
  await phone.getButton(buttonName).click({ trial: true });
  await phone.saveScreenshot(screenshotName);
}

test('lists and forms', async ({ phone }) => {
  await createMissingGames();
  await openContent(phone);
  await phone.saveScreenshot('content');

  for (const [listTitle, inputs] of Object.entries(FORM_INPUTS)) {
    const prefix = `content-${listTitle.toLowerCase()}`;
    await phone.getButton(new RegExp(`^${listTitle}`)).click();
    await expect(
      phone.getText(/\d XP|^Live$|^Nothing scheduled$|^No \w+ yet$/).first(),
    ).toBeVisible();
    await phone.saveScreenshot(`${prefix}-list`);
    await phone.getButton(/^New \w+$/).click();
    await fillFields(phone, inputs);
    await phone.getText(/^(Repeat|Active)$/).evaluate(element => element.scrollIntoView());
    await phone.saveScreenshot(`${prefix}-form-end`);
    await phone.getText('What players see').scrollIntoViewIfNeeded();
    await phone.saveScreenshot(`${prefix}-form`);
    await phone.getButton('Back').click();
    await phone.getButton('Discard').click();
    await phone.getButton('Back').click();
  }
});

test('series', async ({ phone }) => {
  await openNewForm(phone, 'Drops');
  await fillFields(phone, { Name: 'Lunch drop' });
  await chooseOption(phone, 'Every day');
  await submitNewForm(phone);
  await expect(phone.getText('New drop added')).toBeHidden();
  await phone.saveScreenshot('content-series-list');

  await phone.getButton(/^Lunch drop.*Live/).click();
  await captureSheet(phone, 'Duplicate', 'content-series-actions');
  await phone.getButton('Edit the series').click();
  await expect(phone.getButton('Duplicate')).toBeHidden();
  await phone.saveScreenshot('content-series-form');

  await phone.getButton('Back').click();
  await phone.getButton(/^Lunch drop.*Live/).click();
  await phone.getButton('Stop the series').click();
  await expect(phone.getButton('Duplicate')).toBeHidden();
  await captureSheet(phone, 'Not now', 'content-series-stop');
  await phone.getButton('Stop the series').click();
  await phone.getTab('Past').click();
  await expect(phone.getText('Cancelled').first()).toBeVisible();
  await phone.saveScreenshot('content-series-past');
});

test('refused edit', async ({ phone }) => {
  const draw = await createDraw({ prizeTitle: 'Friday jackpot' });
  await enterDraw(await createReturningUser({ ticketBalance: 12 }), draw, 4);
  await openContent(phone);
  await phone.getButton(/^Draws/).click();
  await phone.getButton(/^Friday jackpot/).click();
  await phone.getButton('Edit this draw').click();
  await fillFields(phone, { 'XP prize': '100' });
  await phone.getButton('Save changes').click();
  await expect(phone.getText(/^Not saved yet/)).toBeVisible();
  await phone.saveScreenshot('content-refused-edit');
});

test('ambiguous amount', async ({ phone }) => {
  await openNewForm(phone, 'Catalogue');
  await fillFields(phone, { Name: 'Gift card', Value: '1,500', 'Cost in XP': '4000' });
  await phone.getButton('Add reward').click();
  await expect(phone.getText(/^Not saved yet/)).toBeVisible();
  await phone.saveScreenshot('content-refused-amount');
});

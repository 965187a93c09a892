import {
  chooseOption,
  fillFields,
  openContent,
  openNewForm,
  submitNewForm,
} from '../support/content';
import { createDraw, enterDraw } from '../support/prizes';
import { captureSection, captureState, saveScreenshot } from './support/capture';
import { expect, seedContent, test } from './support/fixtures';
import { createPlayer } from './support/users';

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

test.beforeEach(seedContent);

test('lists and forms', async ({ phone }) => {
  await openContent(phone);
  await captureState(phone, 'content', 'Catalogue');

  for (const [listTitle, inputs] of Object.entries(FORM_INPUTS)) {
    const prefix = `content-${listTitle.toLowerCase()}`;
    await phone.getButton(new RegExp(`^${listTitle}`)).click();
    await captureState(phone, `${prefix}-list`, /\d XP|^Live$/);
    await phone.getButton(/^New \w+$/).click();
    await fillFields(phone, inputs);
    await captureSection(phone, `${prefix}-form-end`, /^(Repeat|Active)$/);
    await captureSection(phone, `${prefix}-form`, 'What players see');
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
  await saveScreenshot(phone, 'content-series-list');

  await phone.getButton(/^Lunch drop.*Live/).click();
  await captureState(phone, 'content-series-actions', 'Duplicate');
  await phone.getButton('Edit the series').click();
  await expect(phone.getButton('Duplicate')).toBeHidden();
  await saveScreenshot(phone, 'content-series-form');

  await phone.getButton('Back').click();
  await phone.getButton(/^Lunch drop.*Live/).click();
  await phone.getButton('Stop the series').click();
  await expect(phone.getButton('Duplicate')).toBeHidden();
  await captureState(phone, 'content-series-stop', 'Not now');
  await phone.getButton('Stop the series').click();
  await phone.getTab('Past').click();
  await captureState(phone, 'content-series-past', 'Cancelled');
});

test('refused edit', async ({ phone }) => {
  const draw = await createDraw({ prizeTitle: 'Friday jackpot' });
  await enterDraw(await createPlayer(), draw, 4);
  await openContent(phone);
  await phone.getButton(/^Draws/).click();
  await phone.getButton(/^Friday jackpot/).click();
  await phone.getButton('Edit this draw').click();
  await fillFields(phone, { 'XP prize': '100' });
  await phone.getButton('Save changes').click();
  await captureState(phone, 'content-refused-edit', /^Not saved yet/);
});

test('ambiguous amount', async ({ phone }) => {
  await openNewForm(phone, 'Catalogue');
  await fillFields(phone, { Name: 'Gift card', Value: '1,500', 'Cost in XP': '4000' });
  await phone.getButton('Add reward').click();
  await captureState(phone, 'content-refused-amount', /^Not saved yet/);
});

import { screen } from '@testing-library/react-native';

import { DAILY_DROP } from '../../../dev/memoryApi/drops';
import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { fillField, pressControl } from '../../../test/appSteps';
import { openContentList, pickDate } from '../../../test/contentSteps';

async function openDropAction(actionLabel: string) {
  const phone = await openContentList('Drops', [DAILY_DROP]);
  await pressControl('Evening drop');
  await pressControl(actionLabel);
  return phone;
}

async function openNamedForm(listTitle: string) {
  const phone = await openContentList(listTitle);
  await pressControl(/^New /);
  await fillField('Name', 'Spring special');
  return phone;
}

test("the player's card follows the input", async () => {
  await openNamedForm('Draws');

  await fillField('XP prize', '12000');

  expect(screen.getByText('12,000 XP', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('an edit sends untouched times exactly as they are stored', async () => {
  const phone = await openDropAction('Edit this drop');

  await pressControl('Save changes');

  const { opensAt, closesAt } = DAILY_DROP;
  expect(phone.api.listRequests('PUT /operator/drops/:id')).toMatchObject([
    { body: { opensAt, closesAt } },
  ]);
});

test('an edit of the series is sent to the series', async () => {
  const phone = await openDropAction('Edit the series');
  await fillField('Each player gets', '40');

  await pressControl('Save changes');

  expect(phone.api.listRequests('PUT /operator/drops/series/:id')).toMatchObject([
    { id: 'series-1', body: { amount: 40 } },
  ]);
});

test('a duplicate that opens at a picked time lasts as long as its original', async () => {
  const phone = await openDropAction('Duplicate');
  await pickDate('Opens', new Date('2027-02-01T18:00:00Z'));

  await pressControl('Add drop');

  expect(phone.api.listRequests('POST /operator/drops')).toMatchObject([
    { body: { title: 'Evening drop', closesAt: '2027-02-01T20:00:00.000Z' } },
  ]);
});

test('a closing time before the opening is refused', async () => {
  await openDropAction('Edit this drop');
  await pickDate('Closes', new Date('2027-01-01T00:00:00Z'));

  await pressControl('Save changes');

  expect(screen.getByText('Choose a time after it opens.')).toBeOnTheScreen();
});

test('any day that is picked for an arena selects its week', async () => {
  const phone = await openNamedForm('Arenas');
  await pickDate('Week', new Date(2027, 0, 17));

  await pressControl('Add arena');

  expect(phone.api.listRequests('POST /operator/arenas')).toMatchObject([
    { body: { weekStart: '2027-01-11' } },
  ]);
});

test('a field that the server refuses shows the reason', async () => {
  const phone = await openDropAction('Edit this drop');
  phone.api.handlers['PUT /operator/drops/:id'] = () =>
    createErrorResponse(409, 'content_in_use', { fieldErrors: { amount: '' } });

  await pressControl('Save changes');

  expect(screen.getByText('Players have grabbed this reward, so it is fixed.')).toBeOnTheScreen();
});

test('a series whose occurrences would overlap shows the reason', async () => {
  const phone = await openDropAction('Edit the series');
  phone.api.handlers['PUT /operator/drops/series/:id'] = () =>
    createErrorResponse(422, 'validation_failed', { fieldErrors: { repeat: '' } });

  await pressControl('Save changes');

  expect(screen.getByText(/^Each one must close before the next one opens/)).toBeOnTheScreen();
});

test('"Try again" after a 5xx repeats the request with the same idempotency key', async () => {
  const phone = await openNamedForm('Tasks');
  phone.api.handlers['POST /operator/tasks'] = () => createErrorResponse(500, 'internal_error');
  await pressControl('Add task');

  await pressControl('Try again');

  const keys = phone.api.listIdempotencyKeys('POST /operator/tasks');
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test.each([
  ['Games', 'Game address', 'http://games.example', /^Start with https/],
  ['Tasks', 'XP reward', '2.5', 'Enter a whole number.'],
  ['Draws', 'XP prize', '', 'Offer XP, tickets or both.'],
  ['Catalogue', 'Cost in XP', '4,999', 'Enter at least 5,000.'],
  ['Catalogue', 'Value', '1,500', /^Is that 1500 or 1.5/],
])('%s: %s "%s" is refused with the reason', async (listTitle, label, text, expectedMessage) => {
  await openNamedForm(listTitle);
  await fillField(label, text);

  await pressControl(/^Add /);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('going back with typed input asks first', async () => {
  await openNamedForm('Tasks');

  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

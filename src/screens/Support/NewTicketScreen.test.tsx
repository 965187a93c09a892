import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/memoryApi/routes';
import { fillField, pressControl } from '../../../test/appSteps';
import { createSupportPhone, openSupport } from '../../../test/supportSteps';

async function openForm() {
  const phone = await createSupportPhone();
  await openSupport(phone);
  await pressControl('New ticket');
  return phone;
}

async function fillForm() {
  const phone = await openForm();
  await fillField('Subject', 'Lost streak');
  await fillField('Message', 'My streak went back to day 1.');
  return phone;
}

test('the request has the chosen category and the typed text', async () => {
  const phone = await fillForm();
  await pressControl('Account', 'radio');

  await pressControl('Send ticket');

  expect(phone.api.listRequests('POST /tickets')[0].body).toEqual({
    category: 'account',
    subject: 'Lost streak',
    body: 'My streak went back to day 1.',
  });
});

test('a sent ticket opens as a thread', async () => {
  await fillForm();

  await pressControl('Send ticket');

  expect(screen.getByLabelText('Your reply')).toBeOnTheScreen();
});

test.each([
  ['Subject', 4, 'Write a subject of at least 5 characters.'],
  ['Subject', 81, 'Use at most 80 characters.'],
  ['Message', 9, 'Tell us a little more: at least 10 characters.'],
  ['Message', 2001, 'Use at most 2,000 characters.'],
])('%s of %i characters is refused in the form', async (label, length, expectedMessage) => {
  await fillForm();
  await fillField(label, 'x'.repeat(length));

  await pressControl('Send ticket');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a server error keeps the input', async () => {
  const phone = await fillForm();
  phone.api.handlers['POST /tickets'] = () => createErrorResponse(500, 'internal_error');

  await pressControl('Send ticket');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('My streak went back to day 1.');
});

test('a retry repeats the Idempotency-Key', async () => {
  const phone = await fillForm();
  phone.api.handlers['POST /tickets'] = () => createErrorResponse(500, 'internal_error');
  await pressControl('Send ticket');

  await pressControl('Try again');

  const keys = phone.api.listIdempotencyKeys('POST /tickets');
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('the ticket limit leads to the existing tickets', async () => {
  const phone = await fillForm();
  phone.api.handlers['POST /tickets'] = () => createErrorResponse(409, 'ticket_limit_reached');
  await pressControl('Send ticket');

  await pressControl('See your tickets');

  expect(screen.getByText('Missing game XP')).toBeOnTheScreen();
});

test('going back with typed text asks first', async () => {
  await fillForm();

  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('going back with only a category chosen does not ask', async () => {
  await openForm();
  await pressControl('Account', 'radio');

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'New ticket' })).toBeOnTheScreen();
});

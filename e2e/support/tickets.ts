import type { TicketRequest } from '../../src/store/api/generatedApi';
import { openConsole } from './console';
import { callApi, type TestUser } from './devServer';
import type { Phone } from './Phone';

export const TICKET_REQUEST: TicketRequest = {
  category: 'rewards',
  subject: 'Missing game XP',
  body: 'I played Gem Merge for ten minutes and got nothing.',
};

/** Returns the ticket's id. */
export async function createTicket(player: TestUser, request = TICKET_REQUEST): Promise<string> {
  return (await callApi(player, 'POST /tickets', request)).id;
}

/** Closes the tickets of earlier tests, which would otherwise come first in the queue. */
export async function clearTicketQueue(operator: TestUser) {
  const { items } = await callApi(operator, 'GET /operator/tickets?limit=100');
  for (const { id } of items) {
    await callApi(operator, `POST /operator/tickets/${id}/close`);
  }
}

export async function openSupport(phone: Phone, player: TestUser) {
  await phone.launchAs(player);
  await phone.getButton('Profile').click();
  await phone.getButton('Support').click();
}

export async function openTicketQueue(phone: Phone, operator: TestUser) {
  await openConsole(phone, operator);
  await phone.getButton(/^Tickets/).click();
}

export async function sendReply(phone: Phone, body: string) {
  await phone.getLabelled('Your reply').fill(body);
  await phone.getButton('Send reply').click();
}

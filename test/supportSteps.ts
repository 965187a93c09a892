import { buildTicket, createTicketHandlers } from '../dev/memoryApi/support';
import type { TicketReview } from '../src/store/api/generatedApi';
import { launchApp, pressControl } from './appSteps';
import { createSignedInPhone } from './testPhone';

/** A signed-in phone whose API serves one ticket. */
export async function createSupportPhone(ticketOverrides: Partial<TicketReview> = {}) {
  const phone = await createSignedInPhone();
  const ticket = buildTicket(ticketOverrides);
  Object.assign(phone.api.handlers, createTicketHandlers(ticket));
  return { ...phone, ticket };
}

export type SupportPhone = Awaited<ReturnType<typeof createSupportPhone>>;

export async function openSupport(phone: SupportPhone) {
  await launchApp(phone);
  await pressControl('Profile');
  await pressControl(/^Support/);
}

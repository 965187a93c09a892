import type { TestUser } from './devServer';
import type { Phone } from './Phone';

export async function openConsole(phone: Phone, operator: TestUser) {
  await phone.launchAs(operator);
  await phone.getButton('Profile').click();
  await phone.getButton(/^Operator console/).click();
}

/** Starts on the console, and finds the player by their e-mail address. */
export async function openPlayer(phone: Phone, player: TestUser) {
  await phone.getButton('Players').click();
  await phone.getLabelled('Find a player').fill(player.email);
  await phone.getText('Matches').waitFor();
  await phone.getButton(new RegExp(`^${player.user.displayName}`)).click();
  await phone.getText('Joined').waitFor();
}

export async function changeStatus(phone: Phone, verb: 'Suspend' | 'Restore', reason: string) {
  await phone.getButton(verb).click();
  await phone.getLabelled('Reason').fill(reason);
  await phone.getButton(`${verb} account`).click();
}

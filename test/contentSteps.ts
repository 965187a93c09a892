import { fireEvent, screen } from '@testing-library/react-native';

import { applyChange, pressControl } from './appSteps';
import { openConsole } from './consoleSteps';
import { createSignedInPhone } from './testPhone';

/** Opens the list that `listTitle` names as an operator. The API accepts every change. */
export async function openContentList(listTitle: string, items: object[] = []) {
  const phone = await createSignedInPhone();
  const path = `/operator/${listTitle.toLowerCase()}`;
  const changeRoutes = [
    `POST ${path}`,
    `PUT ${path}/:id`,
    `POST ${path}/:id/cancel`,
    `PUT ${path}/series/:id`,
    `POST ${path}/series/:id/stop`,
  ];
  phone.api.handlers[`GET ${path}`] = () => ({ items, nextCursor: null });
  for (const route of changeRoutes) {
    phone.api.handlers[route] = () => ({});
  }
  await openConsole(phone);
  await pressControl(/^Content/);
  await pressControl(listTitle);
  return phone;
}

export async function pickDate(label: string, date: Date) {
  await pressControl(new RegExp(`^${label}:`));
  await applyChange(() => fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date));
}

import { fireEvent, screen } from '@testing-library/react-native';

import type { GameRecord, ScheduledDrop } from '../src/store/api/generatedApi';
import { openConsole } from './consolePhone';
import { applyChange, createSignedInPhone, pressControl } from './testPhone';

export const DAILY_DROP: ScheduledDrop = {
  id: 'drop-1',
  title: 'Evening drop',
  currency: 'xp',
  amount: 25,
  quantity: 50,
  remaining: 37,
  opensAt: '2027-01-06T11:00:00.123456Z',
  closesAt: '2027-01-06T13:00:00.123456Z',
  status: 'live',
  series: { id: 'series-1', frequency: 'daily' },
};

export const GAME: GameRecord = {
  id: 'game-1',
  title: 'Gem Merge',
  url: '/games/gem-merge/index.html',
  coverUrl: null,
  xpPerMinute: 5,
  dailyXpCap: 50,
  active: true,
};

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

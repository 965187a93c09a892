/** Direct calls to the real server, for arranging a test and for checking its result. */
import { randomUUID } from 'node:crypto';

import type { Session } from '../../src/store/api/generatedApi';
import { API_URL } from './environment';

export interface TestUser extends Session {
  email: string;
  password: string;
  deviceId: string;
}

/** `route` is a method and a path, such as `POST /streak/claim`. */
export function sendRequest(user: TestUser | null, route: string, body?: object) {
  const [method, path] = route.split(' ');
  return fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      'Idempotency-Key': randomUUID(),
      ...(user && { Authorization: `Bearer ${user.accessToken}` }),
    },
    body: JSON.stringify(body),
  });
}

/** Returns the response body, and throws if the request is refused. */
export async function callApi(user: TestUser | null, route: string, body?: object) {
  const response = await sendRequest(user, route, body);
  if (!response.ok) {
    throw new Error(`${route} returned status=${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** `attributes` is the body of `POST /dev/users`. */
export function createUser(attributes: object = {}): Promise<TestUser> {
  return callApi(null, 'POST /dev/users', attributes);
}

/** A user whose streak for today is claimed, so that opening the app changes no balance. */
export async function createReturningUser(attributes: object = {}) {
  return createUser({ streakDay: 1, lastStreakDate: await getServerDate(), ...attributes });
}

export async function getServerTime(offsetSeconds = 0) {
  const { serverTime } = await callApi(null, 'GET /dev/clock');
  return new Date(Date.parse(serverTime) + offsetSeconds * 1000);
}

export async function getServerDate(offsetDays = 0) {
  return (await getServerTime(offsetDays * 86_400)).toISOString().slice(0, 10);
}

export async function advanceServerClock(advanceSeconds: number) {
  await callApi(null, 'POST /dev/clock', { advanceSeconds });
}

export async function advanceToNextNoon() {
  const secondsSinceNoon = ((await getServerTime()).getTime() / 1000 + 43_200) % 86_400;
  await advanceServerClock(Math.ceil(86_400 - secondsSinceNoon));
}

export async function getLatestMail(email: string): Promise<{ subject: string; body: string }> {
  const { items } = await callApi(null, `GET /dev/mail?to=${encodeURIComponent(email)}`);
  return items[0];
}

import { randomUUID } from 'node:crypto';

import { callApi, type TestUser } from './devServer';
import { getMailedCode, NEW_PASSWORD } from './guestSteps';

/** Signs up through the API with the referral code of `referrer`. */
export async function registerFriend(
  referrer: TestUser,
  displayName: string,
  avatarKey = 'avatar-01',
): Promise<TestUser> {
  const deviceId = randomUUID();
  const email = `${displayName.toLowerCase()}@example.com`;
  await callApi(null, 'POST /auth/codes', { email, purpose: 'registration' });
  const { verificationToken } = await callApi(null, 'POST /auth/codes/verify', {
    email,
    purpose: 'registration',
    code: await getMailedCode(email),
  });
  const credentials = { email, password: NEW_PASSWORD, deviceId };
  const session = await callApi(null, 'POST /auth/session', {
    ...credentials,
    registration: {
      verificationToken,
      displayName,
      avatarKey,
      referralCode: referrer.user.referralCode,
      termsAccepted: true,
    },
  });
  return { ...session, ...credentials };
}

/** The steps of the guest screens, on an API that accepts everything until a test says otherwise. */
import { recordIntroSeen } from '../src/screens/Access/introStorage';
import type {
  CodeVerification,
  DisplayNameAvailability,
  ReferralOffer,
  Session,
} from '../src/store/api/generatedApi';
import { fillCheckedField, fillField, launchApp, pressControl } from './appSteps';
import { createTestPhone } from './testPhone';

export const EMAIL = 'nova@example.com';
export const PASSWORD = 'correct horse';

export async function launchAsGuest() {
  const phone = createTestPhone();
  const createSession = (): Session => ({
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    user: phone.api.home.user,
  });
  const { handlers } = phone.api;
  handlers['POST /auth/session'] = createSession;
  handlers['POST /auth/password'] = createSession;
  handlers['POST /auth/codes'] = () => ({});
  handlers['POST /auth/codes/verify'] = ({ body }): CodeVerification => ({
    verificationToken: `token-${body.code}`,
  });
  handlers['POST /auth/display-name/check'] = (): DisplayNameAvailability => ({
    isAvailable: true,
  });
  handlers['POST /auth/referral-code/check'] = (): ReferralOffer => ({
    thresholdXp: 100,
    bonusXp: 200,
  });
  recordIntroSeen(phone.services.keyValueStore);
  await launchApp(phone);
  return phone;
}

export async function submitLogin() {
  await pressControl('Sign in');
  await fillField('E-mail', EMAIL);
  await fillField('Password', PASSWORD);
  await pressControl('Sign in');
}

export async function fillRegistration() {
  await pressControl('Create free account');
  await fillField('E-mail', EMAIL);
  await fillField('Password', PASSWORD);
}

export async function submitRegistration() {
  await fillRegistration();
  await pressControl(/18 or older/, 'checkbox');
  await pressControl('Send my code');
}

export async function enterCode(code = '123456') {
  await fillField('Six-digit code', code);
}

export async function fillAllRegistrationSteps() {
  await submitRegistration();
  await enterCode();
  await fillCheckedField('Display name', 'NovaRider');
}

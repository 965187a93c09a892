import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useServices } from '../../services/ServicesContext';
import { getFailureMessage } from '../../store/api/failureMessages';
import { hasFailureCode, type RequestError } from '../../store/api/failures';
import { useCheckReferralCodeQuery } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';
import { useRegistrationDraft } from './RegistrationDraftProvider';

const DEBOUNCE_DELAY_MS = 500;
const REFERRAL_CODE_PATTERN = /^[A-Z0-9]{6,10}$/;

export interface ReferralCheck {
  status: 'empty' | 'malformed' | 'checking' | 'valid' | 'refused' | 'unavailable';
  message?: string;
}

export function normalizeReferralCode(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

export function isReferralRefusal(error: RequestError | undefined): boolean {
  return hasFailureCode(error, 'referral_code_unknown', 'referral_code_own');
}

export function isReferralInvalid({ status }: ReferralCheck): boolean {
  return status === 'malformed' || status === 'refused';
}

/** Checks the draft's referral code with the server once typing pauses. */
export function useReferralCheck(): ReferralCheck {
  const { device } = useServices();
  const [deviceId, setDeviceId] = useState<string | null>(null);
  const referralCode = normalizeReferralCode(useRegistrationDraft().referralText);
  const [debouncedCode] = useDebounce(referralCode, DEBOUNCE_DELAY_MS);
  const isWellFormed = REFERRAL_CODE_PATTERN.test(referralCode);
  const isCheckable = isWellFormed && referralCode === debouncedCode && deviceId !== null;
  const { currentData: offer, error } = useCheckReferralCodeQuery(
    isCheckable ? { referralCodeCheck: { referralCode, deviceId } } : skipToken,
  );

  useEffect(() => {
    device.getDeviceId().then(setDeviceId);
  }, [device]);

  if (referralCode === '') {
    return { status: 'empty' };
  }
  if (!isWellFormed) {
    return { status: 'malformed', message: 'Codes have 6 to 10 letters and digits.' };
  }
  if (error !== undefined) {
    return isReferralRefusal(error)
      ? { status: 'refused', message: getFailureMessage(error) }
      : { status: 'unavailable', message: "We'll check this code when you finish signing up." };
  }
  if (offer === undefined) {
    return { status: 'checking' };
  }
  return {
    status: 'valid',
    message: `Earn ${formatXp(offer.thresholdXp)} and you both get ${formatXp(offer.bonusXp)}.`,
  };
}

import { createContext, type PropsWithChildren, useContext, useState } from 'react';

interface RegistrationDraft {
  /** As typed on Welcome. */
  referralText: string;
  password: string;
  setReferralText(text: string): void;
  setPassword(password: string): void;
}

const RegistrationDraftContext = createContext<RegistrationDraft | null>(null);

/**
 * Holds what the last step of registration needs from the earlier ones. The password lives only
 * here, outside the navigation state and the store, and is dropped with the guest screens.
 */
export function RegistrationDraftProvider({ children }: PropsWithChildren) {
  const [referralText, setReferralText] = useState('');
  const [password, setPassword] = useState('');
  return (
    <RegistrationDraftContext value={{ referralText, password, setReferralText, setPassword }}>
      {children}
    </RegistrationDraftContext>
  );
}

export function useRegistrationDraft(): RegistrationDraft {
  const draft = useContext(RegistrationDraftContext);
  if (draft === null) {
    throw new Error('useRegistrationDraft was called outside RegistrationDraftProvider');
  }
  return draft;
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Spinner } from '../../components/Feedback/Spinner';
import { TextField } from '../../components/Input/TextField';
import { palette } from '../../theme/tokens';
import { FieldButton } from './FieldButton';
import { useRegistrationDraft } from './RegistrationDraftProvider';
import type { ReferralCheck } from './useReferralCheck';

interface ReferralCodeFieldProps {
  check: ReferralCheck;
}

export function ReferralCodeField({ check: { status, message } }: ReferralCodeFieldProps) {
  const { referralText, setReferralText } = useRegistrationDraft();
  const clearButton = (
    <FieldButton icon={X} label="Clear the code" onPress={() => setReferralText('')} />
  );
  const trailingElements: Record<ReferralCheck['status'], ReactNode> = {
    empty: null,
    checking: <Spinner />,
    valid: <CircleCheck size={21} color={palette.success} />,
    malformed: clearButton,
    refused: clearButton,
    unavailable: clearButton,
  };
  return (
    <TextField
      label="Referral code (optional)"
      icon={UserPlus}
      placeholder="From a friend"
      value={referralText}
      onChangeText={setReferralText}
      error={status === 'refused' ? message : undefined}
      hint={message}
      hintColor={status === 'valid' ? 'success' : 'contentMuted'}
      trailing={trailingElements[status]}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      maxLength={24}
    />
  );
}

import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Pressable } from 'react-native';

import { palette } from '../../theme/tokens';
import { Spinner } from '../Feedback/Spinner';

interface SendButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function SendButton({ isBusy, isDisabled, onPress }: SendButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label="Send reply"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`-mr-2.5 h-11 w-11 scale-100 items-center justify-center rounded-full active:scale-95 active:opacity-70 ${isDisabled ? 'bg-content/10' : 'bg-brand'}`}
    >
      {isBusy ? (
        <Spinner color="content" />
      ) : (
        <ArrowUp size={22} color={isDisabled ? palette.contentMuted : palette.content} />
      )}
    </Pressable>
  );
}

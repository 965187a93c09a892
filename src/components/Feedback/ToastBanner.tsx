import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStoreDispatch } from '../../hooks/useStore';
import { useServices } from '../../services/ServicesContext';
import { dismissToast, type Toast } from '../../store/slices/toastSlice';
import { palette } from '../../theme/tokens';
import { Typography } from '../Text/Typography';
import { CoinBurst } from './CoinBurst';
import { SlideIn } from './SlideIn';

const VISIBLE_DURATION_MS = 4_000;

const BORDER_CLASSES: Record<Toast['tone'], string> = {
  reward: 'border-xp/70',
  success: 'border-success/60',
  error: 'border-danger/70',
};

interface ToastBannerProps {
  toast: Toast;
}

export function ToastBanner({ toast: { id, tone, message } }: ToastBannerProps) {
  const dispatch = useStoreDispatch();
  const { haptics } = useServices();
  useAnnouncement(message);

  useEffect(() => {
    haptics.triggerFeedback(tone === 'error' ? 'error' : 'success');
    const timeoutId = setTimeout(() => dispatch(dismissToast(id)), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, haptics, id, tone]);

  return (
    <SlideIn>
      <View
        className={`min-h-[52px] flex-row items-center justify-center gap-2.5 rounded-card border bg-surfaceRaised py-2 pl-3.5 pr-5 ${BORDER_CLASSES[tone]}`}
      >
        <View>
          {tone === 'reward' && <CoinBurst size={28} />}
          {tone === 'success' && <CircleCheck size={21} color={palette.success} />}
          {tone === 'error' && <CircleAlert size={21} color={palette.danger} />}
        </View>
        <Typography
          role="alert"
          variant={tone === 'reward' ? 'button' : 'smallStrong'}
          className="shrink"
        >
          {message}
        </Typography>
      </View>
    </SlideIn>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStoreDispatch } from '../../hooks/useStore';
import { useServices } from '../../services/ServicesContext';
import { dismissToast, type Toast } from '../../store/slices/toastSlice';
import { palette, SCREEN_GUTTER } from '../../theme/tokens';
import { Typography } from '../Text/Typography';
import { CoinBurst } from './CoinBurst';
import { SlideIn } from './SlideIn';

const VISIBLE_DURATION_MS = 4_000;

/** A short toast covers the header's whole title, and leaves the button on each side visible. */
const HEADER_BUTTON_INSET = SCREEN_GUTTER + 50;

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
  const minWidth = useWindowDimensions().width - 2 * HEADER_BUTTON_INSET;
  useAnnouncement(message);

  useEffect(() => {
    haptics.triggerFeedback(tone === 'error' ? 'error' : 'success');
    const timeoutId = setTimeout(() => dispatch(dismissToast(id)), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, haptics, id, tone]);

  return (
    <SlideIn>
      <View
        className={`min-h-12 flex-row items-center justify-center gap-2.5 rounded-feature border bg-surfaceRaised py-2 pl-3.5 pr-5 ${BORDER_CLASSES[tone]}`}
        style={{ minWidth }}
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

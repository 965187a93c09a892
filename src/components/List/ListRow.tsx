import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { palette } from '../../theme/tokens';
import { Typography } from '../Text/Typography';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-2';

interface ListRowProps {
  title: string;
  subtitle?: string | ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, leading, trailing, onPress }: ListRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Typography variant="smallStrong" numberOfLines={isLargeText ? undefined : 2}>
          {title}
        </Typography>
        {typeof subtitle === 'string' ? (
          <Typography variant="caption" color="contentMuted">
            {subtitle}
          </Typography>
        ) : (
          subtitle
        )}
      </View>
      {trailing ?? (onPress && <ChevronRight size={20} color={palette.contentMuted} />)}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-60 ${ROW_CLASSES}`}
    >
      {content}
    </Pressable>
  ) : (
    <View className={ROW_CLASSES}>{content}</View>
  );
}

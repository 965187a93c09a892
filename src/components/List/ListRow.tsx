import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { palette } from '../../theme/tokens';
import { RowLayout } from '../Layout/RowLayout';
import { hasLongWord } from '../Text/hasLongWord';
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
  const titleVariant = useIsNarrowWindow() && hasLongWord(title) ? 'captionStrong' : 'smallStrong';
  const content = (
    <>
      <RowLayout leading={leading} trailing={trailing} userText={title} className="flex-1">
        <Typography variant={titleVariant}>{title}</Typography>
        {typeof subtitle === 'string' ? (
          <Typography variant="caption" color="contentMuted">
            {subtitle}
          </Typography>
        ) : (
          subtitle
        )}
      </RowLayout>
      {onPress && trailing === undefined && <ChevronRight size={20} color={palette.contentMuted} />}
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

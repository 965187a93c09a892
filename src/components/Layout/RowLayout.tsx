import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { hasLongWord } from '../Text/hasLongWord';
import { Decoration } from './Decoration';

interface RowLayoutProps {
  children: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A user's text among `children`, such as a name. */
  userText?: string;
  className?: string;
}

/** An image, text, and a value or action, which moves below text that would otherwise break. */
export function RowLayout({
  children,
  leading,
  trailing,
  userText = '',
  className = '',
}: RowLayoutProps) {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const isStacked = isLargeText || (isNarrow && hasLongWord(userText));
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <Decoration>{leading}</Decoration>
      <View className="flex-1 gap-0.5">
        {children}
        {isStacked && trailing && <View className="items-end pt-0.5">{trailing}</View>}
      </View>
      {!isStacked && trailing}
    </View>
  );
}

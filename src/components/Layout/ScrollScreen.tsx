import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';

/** A screen whose content scrolls. With a `query`, it also has pull to refresh. */
export function ScrollScreen({ children, footer, ...frameProps }: ScreenFrameProps) {
  // A fixed footer with large text could leave the content no height above the keyboard.
  const isFooterScrolled = useIsLargeText();
  return (
    <ScreenFrame {...frameProps} footer={!isFooterScrolled && footer}>
      <ScrollContent query={frameProps.query}>
        {children}
        {isFooterScrolled && footer && <View className="mt-auto gap-2">{footer}</View>}
      </ScrollContent>
    </ScreenFrame>
  );
}

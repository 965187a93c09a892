import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStoreSelector } from '../../hooks/useStore';
import type { QueryState } from '../../store/api/queryState';
import { selectIsOnline } from '../../store/slices/connectivitySlice';
import { OfflineBanner } from '../Feedback/OfflineBanner';
import { Glow } from '../Media/Glow';
import { CompactText } from '../Text/CompactText';
import { ScrollInsetContext } from './ScrollInsetContext';

export interface ScreenFrameProps {
  children: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** The main action, fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Replaces the glow at the top of the screen. */
  background?: ReactNode;
  /** The screen's main query, whose age the offline banner shows. */
  query?: QueryState<unknown>;
}

/** The background, safe areas, offline banner and keyboard avoidance of every screen. */
export function ScreenFrame({ children, header, footer, background, query }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const isOnline = useStoreSelector(selectIsOnline);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View className="flex-1 bg-canvas">
      <View className="absolute inset-0 overflow-hidden">
        {background ?? <Glow className="-inset-x-16 -top-64 h-[480px]" opacity={0.42} />}
      </View>
      {/* The app is edge-to-edge, so Android does not resize the window for the keyboard either. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={{ flex: 1 }}
      >
        <View
          className="flex-1"
          style={{
            paddingTop: insets.top,
            paddingBottom: bottomInset,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          {!isOnline && <OfflineBanner updatedEpochMs={query?.fulfilledTimeStamp} />}
          {header}
          <ScrollInsetContext value={footer ? 0 : bottomInset}>{children}</ScrollInsetContext>
          {footer && (
            <CompactText>
              <View className="gap-2 px-gutter py-3">{footer}</View>
            </CompactText>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackPress } from '../../hooks/useBackPress';

import { Typography } from '../Text/Typography';
import { SheetBackground } from './SheetBackground';
import { SheetContext } from './SheetContext';
import { SheetHandle } from './SheetHandle';
import { SheetHostContext } from './SheetHost';

interface SheetProps {
  children: ReactNode;
  /** Called after the user has dismissed the sheet; the parent then unmounts it. */
  onClose(): void;
  title?: string;
  subtitle?: string;
  /** False while a request is in flight, so that its outcome is seen. */
  isDismissible?: boolean;
}

/**
 * A bottom sheet that is open while it is mounted and its screen is focused. Its children render
 * in a portal outside the screen, so navigation hooks belong in the component that renders the Sheet.
 */
export function Sheet({ children, onClose, title, subtitle, isDismissible = true }: SheetProps) {
  const insets = useSafeAreaInsets();
  const registerSheet = useContext(SheetHostContext);
  const isFocused = useIsFocused();

  function requestDismissal(): void {
    if (isDismissible) {
      onClose();
    }
  }
  useBackPress(requestDismissal);

  useEffect(() => {
    if (isFocused) {
      Keyboard.dismiss();
      return registerSheet?.();
    }
  }, [isFocused, registerSheet]);

  if (!isFocused) {
    return null;
  }

  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(150)}
        exiting={FadeOut.duration(150)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={requestDismissal}
          className="absolute inset-0 bg-canvasDeep/75"
        />
        <BottomSheet
          accessible={false}
          // The library's own background and handle are announced as sliders, and adjust nothing.
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose={isDismissible}
          keyboardBlurBehavior="restore"
          topInset={insets.top}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              onAccessibilityEscape={requestDismissal}
              className="gap-3.5 px-gutter pt-2"
              style={{ paddingBottom: insets.bottom + 12 }}
            >
              {title !== undefined && (
                <View className="gap-1">
                  <Typography role="heading" variant="subtitle">
                    {title}
                  </Typography>
                  {subtitle !== undefined && (
                    <Typography color="contentMuted">{subtitle}</Typography>
                  )}
                </View>
              )}
              <SheetContext value>{children}</SheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

interface UnitPoint {
  x: number;
  y: number;
}

/** A childless background layer. */
export interface GradientViewProps {
  colors: readonly string[];
  start: UnitPoint;
  end: UnitPoint;
  style?: StyleProp<ViewStyle>;
}

/** Horizontally swiped pages that fill the parent; `pageIndex` is controlled by the caller. */
export interface PagerViewProps {
  pageIndex: number;
  onPageChange(pageIndex: number): void;
  children: ReactElement[];
}

/** An embedded page that fills the parent, receives no token and stays on the origin of `url`. */
export interface GameViewProps {
  url: string;
  title: string;
  onLoad(): void;
  onLoadError(): void;
  /** Receives the unvalidated string that the page passed to `ReactNativeWebView.postMessage`. */
  onMessage(data: string): void;
  onTouch(): void;
  /** The system killed the page's process; the caller remounts the view to reload it. */
  onProcessTerminated(): void;
}

/** A modal picker. */
export interface DateTimePickerProps {
  isOpen: boolean;
  mode: 'date' | 'datetime';
  title: string;
  value: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface NativeViews {
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  GradientView: ComponentType<GradientViewProps>;
  PagerView: ComponentType<PagerViewProps>;
  GameView: ComponentType<GameViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

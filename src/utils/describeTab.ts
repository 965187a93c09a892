import { Platform } from 'react-native';

/** `tab, 2 of 5` on iOS, where role="tab" sets no trait and VoiceOver would name no role. */
export function describeTab(index: number, tabCount: number): string | undefined {
  return Platform.OS === 'ios' ? `tab, ${index + 1} of ${tabCount}` : undefined;
}

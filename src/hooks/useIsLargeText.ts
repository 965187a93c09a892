import { useWindowDimensions } from 'react-native';

/** Whether the user has raised the system's text size. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > 1;
}

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScrollContent } from './ScrollContent';

/** A screen whose content scrolls. With a `query`, it also has pull to refresh. */
export function ScrollScreen({ children, ...frameProps }: ScreenFrameProps) {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollContent query={frameProps.query}>{children}</ScrollContent>
    </ScreenFrame>
  );
}

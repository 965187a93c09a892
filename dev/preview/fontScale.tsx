/** The system's text size, which react-native-web lacks: its `fontScale` is always 1. */
import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextInputProps,
  type TextProps,
} from 'react-native';

const FONT_SCALE_KEY = 'fontScale';
const DEFAULT_FONT_SIZE = 14;

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

export function getSelectedFontScale(): number {
  return Number(sessionStorage.getItem(FONT_SCALE_KEY) ?? 1);
}

export function selectFontScale(fontScale: number): void {
  sessionStorage.setItem(FONT_SCALE_KEY, String(fontScale));
}

/** Scales linearly, as iOS does. Android scales large text less. */
export function applyFontScale(fontScale: number): void {
  function getMultiplier({ allowFontScaling = true, maxFontSizeMultiplier }: ScalingProps): number {
    return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale) : 1;
  }

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));

  overrideProps<TextProps>(Text, props => ({
    children: (
      <span className="scaled-text" style={{ zoom: getMultiplier(props) }}>
        {props.children}
      </span>
    ),
  }));
  overrideProps<TextInputProps>(TextInput, props => {
    const { fontSize = DEFAULT_FONT_SIZE } = StyleSheet.flatten(props.style) ?? {};
    return { style: [props.style, { fontSize: fontSize * getMultiplier(props) }] };
  });
}

/** `component` must be the result of `forwardRef`. */
function overrideProps<Props>(component: unknown, getOverrides: (props: Props) => Props): void {
  const forwardRefComponent = component as { render(props: Props, ref: unknown): ReactNode };
  const { render } = forwardRefComponent;
  forwardRefComponent.render = (props, ref) => render({ ...props, ...getOverrides(props) }, ref);
}

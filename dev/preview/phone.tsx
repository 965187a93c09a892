/** The dev entry: the phone app, with stand-ins for the phone's services. */
import '../../global.css';
import './fonts.css';
import './phone.css';

import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '../../App';
import { createDevControls, getSelectedDeviceId } from './devControls';
import { applyFontScale, getSelectedFontScale } from './fontScale';
import { createPreviewPhone } from './previewPhone';

// BottomSheetTextInput calls this method, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A browser scrolls a View with `overflow: hidden` to reveal a focused field. A phone does not.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);

const fontScale = getSelectedFontScale();
if (fontScale !== 1) {
  applyFontScale(fontScale);
}

const phone = createPreviewPhone(getSelectedDeviceId());
window.devControls = createDevControls(phone);

createRoot(document.getElementById('root')!).render(<App services={phone.services} />);

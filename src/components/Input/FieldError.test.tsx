import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

test("a screen reader announces a field's error", () => {
  render(<TextField label="Subject" error="Write a subject." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Write a subject.');
});

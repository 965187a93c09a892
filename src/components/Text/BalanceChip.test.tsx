import { render, screen } from '@testing-library/react-native';

import { advanceTimers } from '../../../test/appSteps';
import { BalanceChip } from './BalanceChip';

describe('a balance that rises from 0 to 1,000', () => {
  beforeEach(() => {
    render(<BalanceChip currency="xp" value={0} />);
    screen.rerender(<BalanceChip currency="xp" value={1000} />);
  });

  test('counts through the values between', async () => {
    await advanceTimers(300);

    expect(screen.getByText(/^\d{3}$/)).toBeOnTheScreen();
  });

  test('ends at the new value', async () => {
    await advanceTimers(1_200);

    expect(screen.getByText('1,000')).toBeOnTheScreen();
  });

  test('has the new value as its label at once', () => {
    expect(screen.getByLabelText('1,000 XP')).toBeOnTheScreen();
  });
});

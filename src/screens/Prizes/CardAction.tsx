import { View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button/Button';
import { Typography } from '../../components/Text/Typography';

interface CardActionProps extends ButtonProps {
  /** Disables the button and says why. */
  lockReason: string | null;
}

/** The main button of a FeatureCard, on whose gradient muted text would lack contrast. */
export function CardAction({ lockReason, ...buttonProps }: CardActionProps) {
  return (
    <View className="gap-2">
      <Button variant="reward" isDisabled={lockReason !== null} {...buttonProps} />
      {lockReason !== null && (
        <Typography variant="caption" className="text-center">
          {lockReason}
        </Typography>
      )}
    </View>
  );
}

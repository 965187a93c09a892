import { View } from 'react-native';

import { Spinner } from '../../../components/Feedback/Spinner';
import { Typography } from '../../../components/Text/Typography';

export function DrawingIndicator() {
  return (
    <View className="pointer-events-none min-h-14 flex-row items-center justify-center gap-3">
      <Spinner color="content" />
      <Typography variant="button" className="shrink">
        Drawing the winner…
      </Typography>
    </View>
  );
}

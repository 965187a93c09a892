import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, Text, View } from 'react-native';

import { palette } from '../../theme/tokens';
import type { DateTimePickerProps } from '../nativeViews';

/** The sheet mounts on each opening, so its selection always starts from `value`. */
export function IosDateTimePicker(props: DateTimePickerProps) {
  return props.isOpen ? <PickerSheet {...props} /> : null;
}

function PickerSheet({ mode, title, value, onConfirm, onCancel }: DateTimePickerProps) {
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View className="flex-1 justify-end bg-canvasDeep/70">
        <View className="items-center rounded-t-sheet bg-surface pb-10 pt-3">
          <View className="flex-row items-center px-3">
            <Button title="Cancel" color={palette.contentMuted} onPress={onCancel} />
            <Text
              role="heading"
              className="flex-1 text-center font-display text-[17px] text-content"
            >
              {title}
            </Text>
            <Button title="Done" color={palette.xp} onPress={() => onConfirm(selectedDate)} />
          </View>
          <NativeDateTimePicker
            accessibilityLabel={title}
            display="spinner"
            themeVariant="dark"
            mode={mode}
            value={selectedDate}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

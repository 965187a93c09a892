import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStoreSelector } from '../../hooks/useStore';
import { selectToasts } from '../../store/slices/toastSlice';
import { MessageBanner } from '../Notification/MessageBanner';
import { CompactText } from '../Text/CompactText';
import { ToastBanner } from './ToastBanner';

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });

export function ToastHost() {
  const toasts = useStoreSelector(selectToasts);
  const insets = useSafeAreaInsets();
  return (
    <CompactText>
      <View className="absolute inset-x-0 px-2.5" style={[styles.overlay, { top: insets.top }]}>
        <MessageBanner />
        <View className="pointer-events-none gap-2 pt-1">
          {toasts.map(toast => (
            <ToastBanner key={toast.id} toast={toast} />
          ))}
        </View>
      </View>
    </CompactText>
  );
}

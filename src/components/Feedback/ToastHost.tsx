import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStoreSelector } from '../../hooks/useStore';
import { selectToasts } from '../../store/slices/toastSlice';
import { ToastBanner } from './ToastBanner';

export function ToastHost() {
  const toasts = useStoreSelector(selectToasts);
  const insets = useSafeAreaInsets();
  return (
    <View
      className="pointer-events-none absolute inset-x-0 items-center gap-2 px-gutter"
      style={{ top: insets.top + 6 }}
    >
      {toasts.map(toast => (
        <ToastBanner key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

import { Dimensions, type ScaledSize } from 'react-native';

export function setWindow(dimensions: Pick<ScaledSize, 'width' | 'fontScale'>) {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...dimensions } });
}

import { type PropsWithChildren, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

const CANVAS_SIZE = 390;

/** A square of `CANVAS_SIZE` points for layers, scaled to the space that the slide has left. */
export function IllustrationCanvas({ children }: PropsWithChildren) {
  const [scale, setScale] = useState<number | null>(null);

  function fitCanvas({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width, layout.height) / CANVAS_SIZE);
  }

  return (
    <View
      aria-hidden
      className="min-h-36 grow-[14] items-center justify-center overflow-hidden"
      onLayout={fitCanvas}
    >
      {scale !== null && (
        <View
          className="absolute"
          style={{ width: CANVAS_SIZE, height: CANVAS_SIZE, transform: [{ scale }] }}
        >
          {children}
        </View>
      )}
    </View>
  );
}

import { Image, View } from 'react-native';
import type { SpriteProps } from './sprite';

export function PhoneSprite({ sheet: { asset, columns, rows, sidePt }, column, row }: SpriteProps) {
  const transform = [{ translateX: -column * sidePt }, { translateY: -row * sidePt }];

  return (
    <View aria-hidden style={{ width: sidePt, height: sidePt, overflow: 'hidden' }}>
      <Image
        source={asset}
        fadeDuration={0}
        style={{ width: columns * sidePt, height: rows * sidePt, transform }}
      />
    </View>
  );
}

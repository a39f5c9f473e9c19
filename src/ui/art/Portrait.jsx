import { memo } from 'react';
import { View } from 'react-native';
import Drawing from './Drawing';
import { imageProps } from './imageProps';
import { PORTRAIT_SIZE, drawPortrait } from './kit/portrait/drawPortrait';

const Portrait = ({ portrait, size = 64, form = 'plain', label }) => (
  <View style={{ width: size, height: size }} {...imageProps(label)}>
    <Drawing
      shapes={drawPortrait(portrait, form)}
      width={PORTRAIT_SIZE}
      height={PORTRAIT_SIZE}
    />
  </View>
);

export default memo(Portrait);

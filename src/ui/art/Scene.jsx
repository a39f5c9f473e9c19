import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Drawing from './Drawing';
import { imageProps } from './imageProps';
import { drawScene, focusOf } from './kit/drawScene';
import { HEIGHT, WIDTH } from './kit/geometry';

// A lesson shows each scene on its card and again on its exercises.
const drawn = new WeakMap();
const shapesOf = scene => {
  if (!drawn.has(scene)) {
    drawn.set(scene, drawScene(scene));
  }
  return drawn.get(scene);
};

const Scene = ({ scene, label, style }) => {
  // Kept as an element, so that a new `style` or `label` redraws nothing.
  const picture = useMemo(() => {
    // CSS's object-position, which needs no measuring and so no second frame.
    const percent = Math.round(focusOf(scene) * 100);
    const crop = {
      top: `${percent}%`,
      transform: [{ translateY: `${-percent}%` }],
    };
    return (
      <View style={[styles.canvas, crop]}>
        <Drawing shapes={shapesOf(scene)} width={WIDTH} height={HEIGHT} />
      </View>
    );
  }, [scene]);

  return (
    <View style={[styles.frame, style]} {...imageProps(label)}>
      {picture}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  canvas: {
    position: 'absolute',
    width: '100%',
    minHeight: '100%',
    aspectRatio: WIDTH / HEIGHT,
  },
});

export default memo(Scene);

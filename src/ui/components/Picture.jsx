import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Scene from '../art/Scene';
import { colors, radius } from '../stylesheets/theme';

/** A scene in a rounded frame, which holds its place while the scene loads. */
const Picture = ({ scene, label, style }) => (
  <View style={[styles.frame, style]}>
    {scene && (
      <Scene scene={scene} label={label} style={StyleSheet.absoluteFill} />
    )}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.lg,
    backgroundColor: colors.night,
    overflow: 'hidden',
  },
});

export default memo(Picture);

import { createAvatar } from '@dicebear/core';
import * as thumbs from '@dicebear/thumbs';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { colors, radius } from '../stylesheets/theme';

const hex = palette => palette.map(color => color.slice(1));

const faceOf = name =>
  createAvatar(thumbs, {
    seed: name,
    randomizeIds: true,
    scale: 80,
    eyesColor: hex([colors.ink]),
    mouthColor: hex([colors.ink]),
    backgroundColor: hex([colors.violet, colors.teal, colors.amber]),
    shapeColor: hex([colors.gold, colors.goldPale, colors.green, colors.alert]),
  })
    .toString()
    // react-native-svg has no element for the licence note.
    .replace(/<metadata.*<\/metadata>/, '');

/** A face generated from a name, so that nobody needs to upload a photo. */
const Avatar = ({ name, size }) => (
  <View aria-hidden style={styles.round}>
    <SvgXml xml={faceOf(name)} width={size} height={size} />
  </View>
);

const styles = StyleSheet.create({
  round: { borderRadius: radius.pill, overflow: 'hidden' },
});

export default memo(Avatar);

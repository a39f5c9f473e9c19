import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { CalmMotion } from '../appearance';
import { layout } from '../stylesheets/layout';
import Lottie from './Lottie';

const ANIMATIONS = {
  dailySet: () => require('../../assets/animations/set.json'),
  hero: () => require('../../assets/animations/hero.json'),
  lesson: () => require('../../assets/animations/lesson.json'),
  level: () => require('../../assets/animations/level.json'),
  streak: () => require('../../assets/animations/streak.json'),
};

/** A winning animation, with its children held in the middle. */
const Fanfare = ({ name, size, children }) => (
  <View aria-hidden style={{ width: size, height: size }}>
    <Lottie
      source={ANIMATIONS[name]()}
      still={useContext(CalmMotion)}
      size={size}
    />
    <View style={[StyleSheet.absoluteFill, layout.middle]}>{children}</View>
  </View>
);

export default Fanfare;

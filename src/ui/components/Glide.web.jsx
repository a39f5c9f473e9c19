import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { CalmMotion } from '../appearance';

// Animated has no native driver in a browser, where CSS does that job.
const Glide = ({ share, style }) => (
  <View
    style={[
      style,
      !useContext(CalmMotion) && styles.moving,
      { transform: `translateX(${share * 100}%)` },
    ]}
  />
);

const styles = StyleSheet.create({
  moving: { transitionProperty: 'transform', transitionDuration: '300ms' },
});

export default Glide;

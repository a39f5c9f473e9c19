import { BlurView } from '@react-native-community/blur';
import { StyleSheet } from 'react-native';
import { colors } from '../stylesheets/theme';

/** Blurs whatever lies behind its parent. */
const Blur = () => (
  <BlurView
    style={StyleSheet.absoluteFill}
    blurType="dark"
    blurAmount={20}
    reducedTransparencyFallbackColor={colors.night}
  />
);

export default Blur;

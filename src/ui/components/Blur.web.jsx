import { StyleSheet, View } from 'react-native';

const Blur = () => <View style={[StyleSheet.absoluteFill, styles.blur]} />;

const styles = StyleSheet.create({
  blur: { backdropFilter: 'blur(14px)' },
});

export default Blur;

import { StyleSheet, View } from 'react-native';
import { layout } from '../stylesheets/layout';
import { space } from '../stylesheets/theme';

const Card = ({ style, ...rest }) => (
  <View style={[layout.frosted, styles.card, style]} {...rest} />
);

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md },
});

export default Card;

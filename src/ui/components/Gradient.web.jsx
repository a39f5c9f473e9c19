import { View } from 'react-native';

const Gradient = ({ colors, style, ...rest }) => (
  <View
    style={[style, { backgroundImage: `linear-gradient(${colors.join()})` }]}
    {...rest}
  />
);

export default Gradient;

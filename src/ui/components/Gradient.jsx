import LinearGradient from 'react-native-linear-gradient';

/** A view whose ground runs through `colors`, from top to bottom. */
const Gradient = props => <LinearGradient {...props} />;

export default Gradient;

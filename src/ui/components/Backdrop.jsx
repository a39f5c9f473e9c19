import { layout } from '../stylesheets/layout';
import { colors } from '../stylesheets/theme';
import Gradient from './Gradient';

const SKY = [colors.skyTop, colors.skyBottom];

const Backdrop = ({ style, ...rest }) => (
  <Gradient colors={SKY} style={[layout.fill, style]} {...rest} />
);

export default Backdrop;

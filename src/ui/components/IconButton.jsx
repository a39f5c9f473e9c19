import { layout } from '../stylesheets/layout';
import Icon from './Icon';
import Touch from './Touch';

const IconButton = ({ icon, color, style, ...rest }) => (
  <Touch style={[layout.middle, style]} {...rest}>
    <Icon name={icon} color={color} />
  </Touch>
);

export default IconButton;

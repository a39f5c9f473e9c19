import { View } from 'react-native';
import { layout } from '../stylesheets/layout';
import { colors } from '../stylesheets/theme';
import { useAnnouncement } from '../useAnnouncement';
import Icon from './Icon';
import Type from './Type';

/** What went wrong, beside where it did. It shows nothing without a message. */
const Problem = ({ message, color = colors.alert }) => {
  useAnnouncement(message);
  return message ? (
    <View role="alert" style={layout.row}>
      <Icon name="alert-circle" size={18} color={color} />
      <Type variant="smallStrong" color={color} style={layout.fill}>
        {message}
      </Type>
    </View>
  ) : null;
};

export default Problem;

import { getLocales } from 'expo-localization';
import { View } from 'react-native';
import startFailure from '../../content/startFailure.json';
import { preferredLanguage } from '../../rules/languages.js';
import { TextLanguage } from '../ui/appearance';
import Button from '../ui/components/Button';
import Icon from '../ui/components/Icon';
import Type from '../ui/components/Type';
import { layout } from '../ui/stylesheets/layout';

/** For when not even the strings could be read, so its own are in the bundle. */
const StartFailure = ({ onRetry }) => {
  const language = preferredLanguage(
    getLocales().map(locale => locale.languageTag),
  );
  const { message, retry } = startFailure[language];
  return (
    <TextLanguage value={language}>
      <View style={[layout.column, layout.centred]}>
        <Icon name="alert-circle" size={48} />
        <Type role="alert" centred>
          {message}
        </Type>
        <Button label={retry} onPress={onRetry} />
      </View>
    </TextLanguage>
  );
};

export default StartFailure;

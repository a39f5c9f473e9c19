import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useCoverScene } from '../../hooks/useContent';
import { LANGUAGE_OPTIONS } from '../../hooks/useOptions';
import { useObserved, useServices } from '../../hooks/useServices';
import Button from '../../ui/components/Button';
import Chip from '../../ui/components/Chip';
import Picker from '../../ui/components/Picker';
import Picture from '../../ui/components/Picture';
import Problem from '../../ui/components/Problem';
import Screen from '../../ui/components/Screen';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors } from '../../ui/stylesheets/theme';

const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { translator } = useServices();
  const language = useObserved(translator.language);
  const choose = useAction(translator.choose);

  return (
    <Screen
      title={t('common.appName')}
      actions={
        <Picker
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={choose.run}
        >
          {(open, { title }) => (
            <Chip
              icon="translate"
              value={title}
              label={`${t('settings.language')}\n${title}`}
              onPress={open}
            />
          )}
        </Picker>
      }
      footer={
        <>
          <Button
            label={t('welcome.start')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            tone="quiet"
            label={t('welcome.haveAccount')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <Problem message={choose.error} />
      <View style={[layout.stack, styles.pitch]}>
        <Picture scene={useCoverScene()} style={styles.picture} />
        <Type variant="title" role="heading" centred>
          {t('welcome.headline')}
        </Type>
        <Type color={colors.muted} centred>
          {t('welcome.pitch')}
        </Type>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center' },
  picture: { aspectRatio: 4 / 3 },
});

export default WelcomeScreen;

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import Card from '../../ui/components/Card';
import Screen from '../../ui/components/Screen';
import Type from '../../ui/components/Type';
import { colors } from '../../ui/stylesheets/theme';

const TOPICS = ['lessons', 'artwork', 'type'];

// Host, owner and project: enough to find a source, without its long pinned path.
const shortAddress = url =>
  url
    .replace('raw.githubusercontent.com', 'github.com')
    .split('/')
    .slice(2, 5)
    .join('/');

const Edition = ({ id, name, language, rights, source }) => {
  const { t } = useTranslation();
  return (
    <View>
      <Type variant="strong" language={language}>
        {name}
      </Type>
      <Type variant="small" color={colors.muted}>
        {t(`credits.rights.${id}`, {
          // An imported edition's notice is its licence holder's own wording.
          defaultValue: source ? t('credits.rights.labelled') : rights,
        })}
      </Type>
      {source ? (
        <Type variant="small" color={colors.muted}>
          {t('credits.source', { source: shortAddress(source) })}
        </Type>
      ) : null}
    </View>
  );
};

const CreditsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { editions } = useServices().library;
  return (
    <Screen title={t('credits.title')} onBack={navigation.goBack}>
      {TOPICS.map(topic => (
        <Card key={topic}>
          <Type variant="heading" role="heading">
            {t(`credits.${topic}.title`)}
          </Type>
          <Type>{t(`credits.${topic}.text`)}</Type>
        </Card>
      ))}
      <Card>
        <Type variant="heading" role="heading">
          {t('credits.bibles')}
        </Type>
        {editions
          .filter(edition => edition.installed)
          .map(edition => (
            <Edition key={edition.id} {...edition} />
          ))}
      </Card>
    </Screen>
  );
};

export default CreditsScreen;

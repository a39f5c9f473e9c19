import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../rules/languages.js';
import { useAction } from '../../hooks/useAction';
import { useEditionNote, useEditionOptions } from '../../hooks/useEditions';
import { useLearner } from '../../hooks/useLearner';
import { LANGUAGE_OPTIONS, useGoalOptions } from '../../hooks/useOptions';
import { useAccount, useServices } from '../../hooks/useServices';
import Emblem from '../../ui/components/Emblem';
import Hint from '../../ui/components/Hint';
import PickerRow from '../../ui/components/PickerRow';
import Problem from '../../ui/components/Problem';
import RowCard from '../../ui/components/RowCard';
import Screen from '../../ui/components/Screen';
import SignOutRow from './SignOutRow';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { library, translator } = useServices();
  const { record } = useAccount();
  const { user } = useLearner().learner;
  const chosen = library.edition(user.translation);
  const note = useEditionNote(
    chosen?.installed ? chosen : library.englishBible,
  );

  const change = changes => record('profileChanged', { changes });

  // The Bible follows the language, unless it is in that language already.
  const changeLanguage = useAction(async language => {
    await translator.choose(language);
    const keepsBible =
      language === user.language || chosen?.language === language;
    change({
      language,
      translation: keepsBible ? user.translation : LANGUAGES[language].edition,
    });
  });

  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <PickerRow
        icon="translate"
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={user.language}
        onChange={changeLanguage.run}
      />
      <Problem message={changeLanguage.error} />
      <PickerRow
        icon="book-cross"
        title={t('bibles.title')}
        options={useEditionOptions()}
        value={user.translation}
        onChange={translation => change({ translation })}
      />
      {note && <Hint icon="information-outline" message={note} />}
      <PickerRow
        icon="bullseye-arrow"
        title={t('goals.title')}
        options={useGoalOptions()}
        value={user.dailyGoal}
        onChange={dailyGoal => change({ dailyGoal })}
      />
      <RowCard
        leading={<Emblem icon="information" />}
        title={t('credits.title')}
        onPress={() => navigation.navigate('Credits')}
      />
      <SignOutRow email={user.email} />
    </Screen>
  );
};

export default SettingsScreen;

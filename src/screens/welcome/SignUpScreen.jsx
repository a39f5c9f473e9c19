import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DAILY_GOALS, signUpInput } from '../../../rules/inputs.js';
import { useAction } from '../../hooks/useAction';
import { useGoalOptions } from '../../hooks/useOptions';
import { useInput, useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import Button from '../../ui/components/Button';
import Meter from '../../ui/components/Meter';
import Options from '../../ui/components/Options';
import Problem from '../../ui/components/Problem';
import Screen from '../../ui/components/Screen';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors } from '../../ui/stylesheets/theme';
import AboutYou from './AboutYou';
import Credentials from './Credentials';

const Goal = ({ form }) => {
  const { t } = useTranslation();
  const { value, onChange } = useInput(form, 'dailyGoal');
  return (
    <>
      <Type color={colors.muted}>{t('goals.hint')}</Type>
      <Options
        label={t('goals.title')}
        options={useGoalOptions()}
        value={value}
        onChange={onChange}
      />
    </>
  );
};

const PAGES = [
  { name: 'you', Page: AboutYou, fields: ['displayName', 'tradition'] },
  { name: 'goal', Page: Goal, fields: ['dailyGoal'] },
  { name: 'account', Page: Credentials, fields: ['email', 'password'] },
];

/** One form over three pages, so that going back loses nothing. */
const SignUpScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { session, translator } = useServices();
  const [index, setIndex] = useState(0);
  const { name, Page, fields } = PAGES[index];
  const isLast = index === PAGES.length - 1;
  const { run, busy, error } = useAction(session.signUp);
  const form = useSchemaForm(signUpInput, {
    displayName: '',
    tradition: null,
    dailyGoal: DAILY_GOALS[1],
    email: '',
    password: '',
    language: translator.language.get(),
  });

  usePreventRemove(index > 0, () => setIndex(index - 1));

  const proceed = async () => {
    if (isLast) {
      await form.handleSubmit(values => run(values))();
    } else if (await form.trigger(fields)) {
      setIndex(index + 1);
    }
  };

  return (
    <Screen
      onBack={navigation.goBack}
      actions={
        <Meter
          label={t('welcome.progress')}
          value={index + 1}
          max={PAGES.length}
          color={colors.green}
          style={layout.fill}
        />
      }
      footer={
        <Button
          label={t(isLast ? 'welcome.create' : 'common.continue')}
          busy={busy}
          onPress={proceed}
        />
      }
    >
      <Type variant="title" role="heading">
        {t(`welcome.pages.${name}`)}
      </Type>
      <Page form={form} isNew onSubmit={proceed} />
      {isLast && <Problem message={error} />}
    </Screen>
  );
};

export default SignUpScreen;

import { useTranslation } from 'react-i18next';
import { signInInput } from '../../../rules/inputs.js';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import Button from '../../ui/components/Button';
import Problem from '../../ui/components/Problem';
import Screen from '../../ui/components/Screen';
import Type from '../../ui/components/Type';
import Credentials from './Credentials';

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { session } = useServices();
  const form = useSchemaForm(signInInput, { email: '', password: '' });
  const { run, busy, error } = useAction(session.signIn);
  const submit = form.handleSubmit(values => run(values));

  return (
    <Screen
      title={t('welcome.signIn')}
      onBack={navigation.goBack}
      footer={
        <Button label={t('welcome.signIn')} busy={busy} onPress={submit} />
      }
    >
      <Type variant="title" role="heading">
        {t('welcome.welcomeBack')}
      </Type>
      <Credentials form={form} onSubmit={submit} />
      <Problem message={error} />
    </Screen>
  );
};

export default SignInScreen;

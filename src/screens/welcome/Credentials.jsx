import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInput } from '../../hooks/useSchemaForm';
import Field from '../../ui/components/Field';
import IconButton from '../../ui/components/IconButton';
import { colors } from '../../ui/stylesheets/theme';

/** The email and password fields of both signing in and signing up. */
const Credentials = ({ form, isNew, onSubmit }) => {
  const { t } = useTranslation();
  const email = useInput(form, 'email');
  const password = useInput(form, 'password');
  const passwordField = useRef(null);
  const [isShown, setShown] = useState(false);

  return (
    <>
      <Field
        label={t('welcome.email')}
        error={email.error}
        value={email.value}
        onChangeText={email.onChange}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordField.current.focus()}
      />
      <Field
        ref={passwordField}
        label={t('welcome.password')}
        hint={isNew && t('welcome.passwordHint')}
        error={password.error}
        value={password.value}
        onChangeText={password.onChange}
        secureTextEntry={!isShown}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
        trailing={
          <IconButton
            icon={isShown ? 'eye-off' : 'eye'}
            color={colors.inkMuted}
            label={t(isShown ? 'welcome.hideSecret' : 'welcome.showSecret')}
            onPress={() => setShown(!isShown)}
          />
        }
      />
    </>
  );
};

export default Credentials;

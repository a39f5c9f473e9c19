import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TRADITIONS } from '../../../rules/inputs.js';
import { useInput } from '../../hooks/useSchemaForm';
import Avatar from '../../ui/components/Avatar';
import Field from '../../ui/components/Field';
import PickerRow from '../../ui/components/PickerRow';
import Problem from '../../ui/components/Problem';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors } from '../../ui/stylesheets/theme';

const AboutYou = ({ form }) => {
  const { t } = useTranslation();
  const name = useInput(form, 'displayName');
  const tradition = useInput(form, 'tradition');
  return (
    <>
      <View style={layout.middle}>
        <Avatar name={name.value.trim()} size={88} />
      </View>
      <Field
        label={t('welcome.name')}
        hint={t('welcome.nameHint')}
        error={name.error}
        value={name.value}
        onChangeText={name.onChange}
        autoComplete="nickname"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <PickerRow
        icon="church"
        title={t('welcome.tradition')}
        placeholder={t('welcome.traditionUnset')}
        options={TRADITIONS.map(value => ({
          value,
          title: t(`traditions.${value}`),
        }))}
        value={tradition.value}
        onChange={tradition.onChange}
      />
      <Problem message={tradition.error} />
      <Type variant="small" color={colors.muted}>
        {t('welcome.traditionHint')}
      </Type>
    </>
  );
};

export default AboutYou;

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { layout } from '../stylesheets/layout';
import { colors } from '../stylesheets/theme';
import Button from './Button';
import Icon from './Icon';
import Type from './Type';

/** Stands in for content that is loading, or offers to load it again. */
const Pending = ({ failed, retry }) => {
  const { t } = useTranslation();
  return (
    <View style={[layout.column, layout.centred]}>
      {failed ? (
        <>
          <Icon name="cloud-alert" size={48} />
          <Type role="alert" centred>
            {t('common.loadFailed')}
          </Type>
          <Button label={t('common.tryAgain')} onPress={retry} />
        </>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.white}
        />
      )}
    </View>
  );
};

export default Pending;

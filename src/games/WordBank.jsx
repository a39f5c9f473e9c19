import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../ui/stylesheets/theme';

const WordBank = props => {
  const { t } = useTranslation();
  return (
    <View
      role="group"
      aria-label={t('lesson.wordBank')}
      style={styles.bank}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  bank: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
});

export default WordBank;

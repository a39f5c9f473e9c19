import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../stylesheets/layout';
import { colors, space } from '../stylesheets/theme';
import IconButton from './IconButton';
import Type from './Type';

/** A screen's title, with a way back if it has one, and its children at the end. */
const Header = ({ title, subtitle, onBack, children }) => {
  const { t } = useTranslation();
  return (
    <View style={[layout.column, layout.row, styles.header]}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      {title ? (
        <View style={layout.fill}>
          <Type variant={onBack ? 'heading' : 'title'} role="heading">
            {title}
          </Type>
          {subtitle ? (
            <Type variant="small" color={colors.muted}>
              {subtitle}
            </Type>
          ) : null}
        </View>
      ) : null}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingVertical: space.sm },
  back: { marginLeft: -space.md, marginRight: -space.xs },
});

export default Header;

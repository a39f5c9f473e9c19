import { StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import Icon from '../../ui/components/Icon';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors, space, TOUCH } from '../../ui/stylesheets/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';

const ICONS = { right: 'check-circle', wrong: 'close-circle' };

/** Right or wrong, in a word and an icon, with the XP earned. */
const Verdict = ({ tone, xp, solution }) => {
  const { t } = useWording();
  const color = colors[tone];
  const title = t(`lesson.verdict.${tone}`);
  const gain = tone === 'right' && t('common.xpGained', { xp });
  useAnnouncement(
    `${title}\n${gain || `${t('lesson.rightAnswer')}\n${solution}`}`,
  );

  return (
    <View role="alert" style={[layout.column, layout.row, styles.verdict]}>
      <Icon name={ICONS[tone]} size={28} color={color} />
      <Type variant="heading" color={color} style={layout.fill}>
        {title}
      </Type>
      {gain && (
        <Type variant="strong" color={color}>
          {gain}
        </Type>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // As tall as the button that it replaces, so that nothing above it moves.
  verdict: { minHeight: TOUCH + space.sm, paddingTop: space.sm },
});

export default Verdict;

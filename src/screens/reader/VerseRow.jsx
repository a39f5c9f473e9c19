import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Touch from '../../ui/components/Touch';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { colors, space } from '../../ui/stylesheets/theme';
import { useTap } from './useTap';

// A browser's button is pressed where a phone's is selected.
const SELECTED = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

const OmittedNote = ({ lineHeight }) => {
  const { t } = useTranslation();
  return (
    <Type variant="small" color={colors.inkMuted} style={{ lineHeight }}>
      {t('reader.omitted')}
    </Type>
  );
};

const VerseRow = ({
  row,
  index,
  language,
  size,
  isSelected,
  onChoose,
  onNode,
}) => {
  const tap = useTap(() => onChoose(index, !isSelected));
  const { lineHeight } = size;
  const number = [row.verse, row.lastVerse].filter(Boolean).join('–');
  const Holder = row.text ? Touch : View;
  const control = row.text && {
    ...tap,
    label: `${number} ${row.text}`,
    [SELECTED]: isSelected,
  };

  return (
    <Holder
      ref={node => onNode(index, node)}
      collapsable={false}
      style={[styles.row, isSelected && styles.selected]}
      {...control}
    >
      <Type
        variant="smallStrong"
        color={colors.inkMuted}
        style={[styles.number, { lineHeight }]}
      >
        {number}
      </Type>
      <View style={[layout.fill, styles.lines]}>
        {row.text?.split('\n').map((line, place) => (
          <Type
            key={place}
            variant="scripture"
            color={colors.ink}
            language={language}
            style={size}
          >
            {line}
          </Type>
        )) ?? <OmittedNote lineHeight={lineHeight} />}
      </View>
    </Holder>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.lg,
    borderLeftWidth: 4,
    borderColor: colors.clear,
  },
  selected: { backgroundColor: colors.goldPale, borderColor: colors.amber },
  number: { minWidth: 24, textAlign: 'right' },
  // Tells a new line of poetry from one that merely wraps.
  lines: { gap: space.xs },
});

export default memo(VerseRow);

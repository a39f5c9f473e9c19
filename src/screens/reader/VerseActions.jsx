import { StyleSheet } from 'react-native';
import { useReadAloud } from '../../hooks/useReadAloud';
import { useShareCard } from '../../hooks/useShareCard';
import { useWording } from '../../hooks/useWording';
import Icon from '../../ui/components/Icon';
import IconButton from '../../ui/components/IconButton';
import Problem from '../../ui/components/Problem';
import Touch from '../../ui/components/Touch';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import { space } from '../../ui/stylesheets/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import Bar from './Bar';
import VerseCard from './VerseCard';

const Action = ({ icon, label, busy, onPress }) => (
  <Touch
    label={label}
    aria-busy={busy}
    style={[layout.middle, styles.action, busy && styles.busy]}
    onPress={onPress}
  >
    <Icon name={icon} size={22} />
    <Type variant="smallStrong" maxFontSizeMultiplier={1.3}>
      {label}
    </Type>
  </Touch>
);

/** What can be done with the selected verse. */
const VerseActions = ({ verse, edition, onClose }) => {
  const wording = useWording();
  const { t } = wording;
  const { isReading, lacksVoice, toggle } = useReadAloud();
  const { ref, share, busy, error } = useShareCard();
  const passage = { text: verse.text, language: edition.language };
  const reference = wording.verse(verse);
  const source = wording.source({ ...verse, edition });
  useAnnouncement(reference);

  return (
    <>
      <Problem message={lacksVoice ? t('errors.no_voice') : null} />
      <Problem message={error} />
      <Bar>
        <IconButton
          icon="close"
          label={t('reader.deselect')}
          onPress={onClose}
        />
        <Type variant="smallStrong" style={layout.fill}>
          {reference}
        </Type>
        <Action
          icon={isReading ? 'stop-circle' : 'volume-high'}
          label={t(isReading ? 'reader.stop' : 'reader.listen')}
          onPress={() => toggle([passage])}
        />
        <Action
          icon="share-variant"
          label={t('reader.share')}
          busy={busy}
          onPress={() => share(`${verse.text}\n${source}`)}
        />
      </Bar>
      <VerseCard ref={ref} {...passage} source={source} />
    </>
  );
};

const styles = StyleSheet.create({
  action: { minWidth: 60, paddingHorizontal: space.sm },
  busy: { opacity: 0.5 },
});

export default VerseActions;

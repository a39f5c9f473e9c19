import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditionNote } from '../hooks/useEditions';
import { useProfile } from '../hooks/useLearner';
import { useReadAloud } from '../hooks/useReadAloud';
import { useWording } from '../hooks/useWording';
import Hint from '../ui/components/Hint';
import IconButton from '../ui/components/IconButton';
import Problem from '../ui/components/Problem';
import VersePaper from '../ui/components/VersePaper';
import { colors, space } from '../ui/stylesheets/theme';

/** A verse with its source. Read aloud, it follows `lead`, which is our own text. */
const Scripture = ({ verse, lead }) => {
  const { t, source } = useWording();
  const { isReading, lacksVoice, toggle } = useReadAloud();
  const { edition, text } = verse;
  const note = useEditionNote(edition);
  const passages = [
    { text: lead, language: useProfile('language') },
    { text, language: edition.language },
  ].filter(passage => passage.text);

  return (
    <>
      <VersePaper
        text={text}
        language={edition.language}
        source={source(verse)}
        action={
          <IconButton
            icon={isReading ? 'stop-circle' : 'volume-high'}
            color={colors.ink}
            label={t(isReading ? 'common.stopReading' : 'common.readAloud')}
            onPress={() => toggle(passages)}
          />
        }
      >
        {lacksVoice && (
          <View style={styles.problem}>
            <Problem message={t('errors.no_voice')} color={colors.wrong} />
          </View>
        )}
      </VersePaper>
      {note && <Hint icon="information-outline" message={note} />}
    </>
  );
};

const styles = StyleSheet.create({
  problem: { paddingBottom: space.md },
});

export default memo(Scripture);

import { useCallback, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isBookOpen } from '../../../rules/premium.js';
import { useEditionNote } from '../../hooks/useEditions';
import { useSummary } from '../../hooks/useLearner';
import { CoveredFoot } from '../../ui/appearance';
import Hint from '../../ui/components/Hint';
import Pending from '../../ui/components/Pending';
import { layout } from '../../ui/stylesheets/layout';
import { space } from '../../ui/stylesheets/theme';
import ChapterBar from './ChapterBar';
import ChapterPage from './ChapterPage';
import LockedBook from './LockedBook';
import ReaderHeader from './ReaderHeader';
import { DEFAULT_TEXT_SIZE } from './textSizes';
import { useChapter } from './useChapter';
import { useVisit } from './useVisit';
import VerseActions from './VerseActions';

const Reader = ({ stored, remembered }) => {
  const { visit, open, remember } = useVisit(
    remembered.ref,
    stored.readerPlace,
  );
  const { edition, page, ...loading } = useChapter(visit);
  const note = useEditionNote(edition);
  const isOpen = isBookOpen(visit.book, useSummary('isPremium'));
  const paddingBottom = useContext(CoveredFoot) + space.sm;

  const [textSize, setTextSize] = useState(
    remembered.textSize ?? DEFAULT_TEXT_SIZE,
  );
  const resize = size => {
    setTextSize(size);
    stored.readerTextSize.keep(size);
  };

  // A choice lasts for one visit, which may itself come with a verse selected.
  const [choice, setChoice] = useState({});
  const select = useCallback(row => setChoice({ visit, row }), [visit]);
  const selected = choice.visit === visit ? choice.row : page?.askedFor;

  return (
    <>
      <ReaderHeader
        edition={edition}
        textSize={textSize}
        onResize={resize}
        onOpen={open}
      />
      <View style={[layout.column, styles.body, { paddingBottom }]}>
        {note && <Hint icon="information-outline" message={note} />}
        {!isOpen && <LockedBook book={visit.book} onOpen={open} />}
        {isOpen && !page && <Pending {...loading} />}
        {isOpen && page && (
          <ChapterPage
            key={visit.count}
            page={page}
            language={edition.language}
            textSize={textSize}
            selected={selected}
            onSelect={select}
            onReach={remember}
          />
        )}
        {isOpen && selected?.text ? (
          <VerseActions
            key={`${visit.count}.${selected.verse}`}
            verse={{ ...selected, book: page.book, chapter: page.chapter }}
            edition={edition}
            onClose={() => select(null)}
          />
        ) : (
          <ChapterBar book={visit.book} page={page} onOpen={open} />
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.sm },
});

export default Reader;

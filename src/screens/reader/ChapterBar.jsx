import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../hooks/useWording';
import Icon from '../../ui/components/Icon';
import IconButton from '../../ui/components/IconButton';
import Touch from '../../ui/components/Touch';
import Type from '../../ui/components/Type';
import { layout } from '../../ui/stylesheets/layout';
import Bar from './Bar';
import PassageSheet from './PassageSheet';

const TurnButton = ({ place, onOpen, ...button }) => (
  <IconButton
    disabled={!place}
    style={!place && styles.disabled}
    onPress={() => onOpen(place)}
    {...button}
  />
);

/** Turns the page, or opens the list of books. `page` is absent while it loads. */
const ChapterBar = ({ book, page, onOpen }) => {
  const { t, chapter } = useWording();
  const [isChoosing, setChoosing] = useState(false);
  const passage = page ? chapter(page) : t(`books.${book}`);

  return (
    <Bar>
      <TurnButton
        icon="chevron-left"
        label={t('reader.previous')}
        place={page?.previous}
        onOpen={onOpen}
      />
      <Touch
        label={t('reader.choosePassage', { passage })}
        style={[layout.fill, layout.middle, styles.passage]}
        onPress={() => setChoosing(true)}
      >
        <Type variant="strong" centred style={layout.shrink}>
          {passage}
        </Type>
        <Icon name="menu-down" />
      </Touch>
      <TurnButton
        icon="chevron-right"
        label={t('reader.next')}
        place={page?.next}
        onOpen={onOpen}
      />
      {isChoosing && (
        <PassageSheet
          shown={{ book, chapter: page?.chapter }}
          onOpen={onOpen}
          onClose={() => setChoosing(false)}
        />
      )}
    </Bar>
  );
};

const styles = StyleSheet.create({
  passage: { flexDirection: 'row' },
  disabled: { opacity: 0.35 },
});

export default ChapterBar;

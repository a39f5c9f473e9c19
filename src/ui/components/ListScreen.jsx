import { useState } from 'react';
import { FlatList } from 'react-native';
import { layout } from '../stylesheets/layout';
import { useFootRoom } from '../useFootRoom';
import Footer from './Footer';
import Frame from './Frame';
import Header from './Header';

/** A screen whose body is a list that draws only what is near the window. */
const ListScreen = ({
  title,
  subtitle,
  onBack,
  footer,
  rowsStyle,
  opensAt,
  ...list
}) => {
  const room = useFootRoom();
  // While it has an initial index, a list scrolled back to its very top draws nothing.
  const [initialIndex, setInitialIndex] = useState(opensAt);
  return (
    <Frame>
      <Header title={title} subtitle={subtitle} onBack={onBack} />
      <FlatList
        tabIndex={0}
        initialScrollIndex={initialIndex}
        onScroll={() => setInitialIndex(undefined)}
        windowSize={3}
        maxToRenderPerBatch={2}
        contentContainerStyle={[
          layout.column,
          layout.stack,
          rowsStyle,
          !footer && room,
        ]}
        {...list}
      />
      {footer && <Footer>{footer}</Footer>}
    </Frame>
  );
};

export default ListScreen;

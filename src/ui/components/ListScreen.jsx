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
  ...list
}) => {
  const room = useFootRoom();
  return (
    <Frame>
      <Header title={title} subtitle={subtitle} onBack={onBack} />
      <FlatList
        tabIndex={0}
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

import { useFootRoom } from '../useFootRoom';
import Footer from './Footer';
import Frame from './Frame';
import Header from './Header';
import Scroll from './Scroll';

/** The usual screen: a header, a scrolling body and perhaps a footer. */
const Screen = ({ title, onBack, actions, footer, children }) => {
  const room = useFootRoom();
  return (
    <Frame>
      <Header title={title} onBack={onBack}>
        {actions}
      </Header>
      <Scroll contentStyle={!footer && room}>{children}</Scroll>
      {footer && <Footer>{footer}</Footer>}
    </Frame>
  );
};

export default Screen;

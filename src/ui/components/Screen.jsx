import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoveredFoot } from '../appearance';
import { space } from '../stylesheets/theme';
import Footer from './Footer';
import Frame from './Frame';
import Header from './Header';
import Scroll from './Scroll';

/** The usual screen: a header, a scrolling body and perhaps a footer. */
const Screen = ({ title, onBack, actions, footer, children }) => {
  const covered = Math.max(useContext(CoveredFoot), useSafeAreaInsets().bottom);
  return (
    <Frame>
      <Header title={title} onBack={onBack}>
        {actions}
      </Header>
      <Scroll contentStyle={!footer && { paddingBottom: covered + space.lg }}>
        {children}
      </Scroll>
      {footer && <Footer>{footer}</Footer>}
    </Frame>
  );
};

export default Screen;

import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../stylesheets/layout';
import Backdrop from './Backdrop';

/** A whole screen's ground, clear of the status bar and the keyboard. */
const Frame = ({ children }) => (
  <Backdrop style={{ paddingTop: useSafeAreaInsets().top }}>
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      {children}
    </KeyboardAvoidingView>
  </Backdrop>
);

export default Frame;

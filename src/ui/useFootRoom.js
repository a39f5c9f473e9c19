import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoveredFoot } from './appearance';
import { space } from './stylesheets/theme';

/** The style that lets a scrolling body's end clear the tab bar and the home bar. */
export const useFootRoom = () => ({
  paddingBottom:
    Math.max(useContext(CoveredFoot), useSafeAreaInsets().bottom) + space.lg,
});

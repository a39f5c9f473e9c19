import { enableScreens } from 'react-native-screens';

// Off by default in a browser, where a keyboard could then reach a hidden tab.
enableScreens();

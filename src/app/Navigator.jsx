import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useContext } from 'react';
import { useAccount } from '../hooks/useServices';
import { CalmMotion } from '../ui/appearance';
import { layout } from '../ui/stylesheets/layout';
import { colors } from '../ui/stylesheets/theme';

const Stack = createStackNavigator();

// A screen's code first runs when the screen is first shown.
const SIGNED_OUT = {
  Welcome: () => require('../screens/welcome/WelcomeScreen'),
  SignIn: () => require('../screens/welcome/SignInScreen'),
  SignUp: () => require('../screens/welcome/SignUpScreen'),
};

const SIGNED_IN = {
  Tabs: () => require('./Tabs'),
  Run: () => require('../screens/lesson/RunScreen'),
  Finish: () => require('../screens/lesson/FinishScreen'),
  Prayer: () => require('../screens/today/PrayerScreen'),
  Hero: () => require('../screens/heroes/HeroScreen'),
  Heroes: () => require('../screens/heroes/HeroesScreen'),
  Book: () => require('../screens/journey/BookScreen'),
  Badges: () => require('../screens/badges/BadgesScreen'),
  Stats: () => require('../screens/profile/StatsScreen'),
  Paywall: () => require('../screens/premium/PaywallScreen'),
  Settings: () => require('../screens/profile/SettingsScreen'),
  Credits: () => require('../screens/profile/CreditsScreen'),
};

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.skyTop },
};

const Navigator = () => {
  const isSignedIn = Boolean(useAccount());
  const options = {
    headerShown: false,
    cardStyle: layout.fill,
    ...(useContext(CalmMotion) && { animation: 'none' }),
  };
  return (
    // A new container, so that no screen outlives the account that it reads.
    <NavigationContainer
      key={isSignedIn}
      theme={THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={options}>
        {Object.entries(isSignedIn ? SIGNED_IN : SIGNED_OUT).map(
          ([name, load]) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={() => load().default}
            />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigator;

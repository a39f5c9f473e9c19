import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import Celebrations from '../screens/today/Celebrations';
import { CoveredFoot } from '../ui/appearance';
import TabBar, { useTabBarCover } from '../ui/components/TabBar';

const Tab = createBottomTabNavigator();

const TABS = {
  today: {
    icon: 'home',
    screen: () => require('../screens/today/TodayScreen').default,
  },
  journey: {
    icon: 'map',
    screen: () => require('../screens/journey/JourneyScreen').default,
  },
  bible: {
    icon: 'book-open-page-variant',
    screen: () => require('../screens/reader/ReaderScreen').default,
  },
  me: {
    icon: 'trophy',
    screen: () => require('../screens/profile/MeScreen').default,
  },
};

const Bar = ({ state, navigation }) => {
  const { t } = useTranslation();
  return (
    <TabBar
      tabs={state.routeNames.map(name => ({
        name,
        icon: TABS[name].icon,
        label: t(`tabs.${name}`),
      }))}
      index={state.index}
      onSelect={navigation.navigate}
    />
  );
};

const renderBar = props => <Bar {...props} />;

const Tabs = () => (
  <CoveredFoot value={useTabBarCover()}>
    <Tab.Navigator tabBar={renderBar} screenOptions={{ headerShown: false }}>
      {Object.entries(TABS).map(([name, { screen }]) => (
        <Tab.Screen key={name} name={name} getComponent={screen} />
      ))}
    </Tab.Navigator>
    <Celebrations />
  </CoveredFoot>
);

export default Tabs;

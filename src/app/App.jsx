import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useLoaded } from '../hooks/useLoaded';
import { openServices } from '../services';
import Backdrop from '../ui/components/Backdrop';
import { layout } from '../ui/stylesheets/layout';
import Navigator from './Navigator';
import Notices from './Notices';
import Providers from './Providers';
import StartFailure from './StartFailure';

const App = () => {
  const { value: services, failed, retry } = useLoaded(openServices);
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        {services ? (
          <Providers services={services}>
            <Navigator />
            <Notices />
          </Providers>
        ) : (
          <Backdrop>{failed && <StartFailure onRetry={retry} />}</Backdrop>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigator } from './screens/Navigator';
import { OnStage } from './screens/player/OnStage';
import { Shell } from './screens/Shell';
import { StartFailure } from './screens/StartFailure';
import { GigProvider } from './state/gig/GigContext';
import { ServicesProvider } from './state/services';

const renderFailure = (cause: string, retry: () => void) => (
  <StartFailure cause={cause} onRetry={retry} />
);

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider renderFailure={renderFailure}>
          <GigProvider>
            <Shell>
              <Navigator />
              <OnStage />
            </Shell>
          </GigProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

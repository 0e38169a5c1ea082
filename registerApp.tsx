import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { StoresContext } from '@/lib/hooks/useStores';
import type { Services } from '@/lib/services/services';
import { createStores } from '@/lib/stores/createStores';

export function registerApp(services: Services): void {
  const stores = createStores(services);
  const routes = require.context('./app', true, /\.tsx$/);
  void stores.appStore.getState().loadData();

  registerRootComponent(function App() {
    return (
      <StoresContext value={stores}>
        <ExpoRoot context={routes} />
      </StoresContext>
    );
  });
}

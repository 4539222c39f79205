import type { ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { App } from './App';
import type { Services } from './services/Services';
import { createStores, type Stores } from './store/createStores';

interface LaunchedApp {
  stores: Stores;
  Root: () => ReactNode;
}

/** The stores start here, outside React, because a background launch draws no screen. */
export function launch(services: Services): LaunchedApp {
  const stores = createStores(services);

  function follow(state: AppStateStatus): void {
    if (state === 'active') void stores.enterForeground();
    if (state === 'background') void stores.enterBackground();
  }
  AppState.addEventListener('change', follow);
  void (AppState.currentState === 'active' ? stores.enterForeground() : stores.catchUp());

  return { stores, Root: () => <App services={services} stores={stores} /> };
}

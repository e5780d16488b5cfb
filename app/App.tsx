import { type ReactElement, useState } from 'react';
import type { InitialState } from '@react-navigation/native';
import { Provider } from 'react-redux';

import { RenderErrorBoundary } from '@app/components/RenderErrorBoundary';
import { UiProvider } from '@app/components/UiProvider';
import { PickedFileProvider } from '@app/features/checklists/components/PickedFileProvider';
import { StorageGate } from '@app/features/storage/components/StorageGate';
import { ServicesContext } from '@app/hooks/useServices';
import type { Services } from '@app/modules/services';
import { AppNavigator } from '@app/navigation/AppNavigator';
import { createStore } from '@app/redux/createStore';

interface AppProps {
  services: Services;
  /** The screens to open on. Defaults to Home. */
  initialNavigationState?: InitialState;
}

export function App({
  services,
  initialNavigationState,
}: AppProps): ReactElement {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <UiProvider>
          <StorageGate>
            <RenderErrorBoundary>
              <PickedFileProvider>
                <AppNavigator initialState={initialNavigationState} />
              </PickedFileProvider>
            </RenderErrorBoundary>
          </StorageGate>
        </UiProvider>
      </Provider>
    </ServicesContext>
  );
}

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppRoot } from '@/app-root';
import { createIosServices } from '@/core/services/ios-services';

const services = createIosServices();

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);

import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import type { Services } from '@/domain/services';

import { Shell } from './Shell';
import { openOnce } from './openOnce';

const routes = require.context('../../app');

/** The whole app, running on the services that an entry point hands in. */
export function createRoot(services: Services): ComponentType {
  void preventAutoHideAsync();
  const open = openOnce(services);
  return function Root() {
    return <Shell open={open} context={routes} />;
  };
}

import { getRandomBytes } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { BackHandler, Linking } from 'react-native';
import { v7 } from 'uuid';

import type { System } from '@/domain/services';

// Ids in time order keep a session's pages together in the database's indexes. Hermes has no global `crypto`.
const newId = (): string => v7({ random: getRandomBytes(16) });

export const system: System = {
  newId,

  openSettings: () => Linking.openSettings(),

  async keepAwakeWhile(work) {
    // Either call is refused while the app has no window. The work goes on regardless.
    const tag = newId();
    await Promise.allSettled([activateKeepAwakeAsync(tag)]);
    try {
      return await work();
    } finally {
      await Promise.allSettled([deactivateKeepAwake(tag)]);
    }
  },

  interceptBack(onBack) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  },
};

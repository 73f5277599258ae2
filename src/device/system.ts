import { getRandomBytes } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { BackHandler, Linking } from 'react-native';
import { v4 } from 'uuid';

import type { System } from '@/domain/services';

// Hermes has no global `crypto` for uuid to draw on.
const newId = (): string => v4({ random: getRandomBytes(16) });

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

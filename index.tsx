import { registerRootComponent } from 'expo';

import { openPhoneDatabase, phoneServices } from '@/device/phone';
import { createRoot } from '@/shell/createRoot';
import { openStore } from '@/storage/openStore';

registerRootComponent(createRoot({ ...phoneServices, openStore: async () => openStore(await openPhoneDatabase()) }));

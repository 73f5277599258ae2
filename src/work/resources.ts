import type { Services } from '@/domain/services';
import type { Store } from '@/domain/store';

/** The phone's services, with the database open. */
export type Resources = Omit<Services, 'openStore'> & { store: Store };

/** In the documents folder. */
export const PAGES_FOLDER = 'pages';
export const CAPTURES_FOLDER = 'captures';
/** In the cache. */
export const EXPORTS_FOLDER = 'exports';

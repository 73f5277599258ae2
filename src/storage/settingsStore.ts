import type { Settings } from '@/domain/settings';
import type { SettingsStore } from '@/domain/store';

import type { Database } from './database';

export function createSettingsStore(database: Database): SettingsStore {
  return {
    async get() {
      const [settings] = await database.all<Settings>('SELECT defaultLanguage, pageSize, jpegQuality FROM settings');
      return settings;
    },

    update: ({ defaultLanguage = null, pageSize = null, jpegQuality = null }) =>
      database.write(async (transaction) => {
        await transaction.run(
          `UPDATE settings SET defaultLanguage = coalesce(?, defaultLanguage), pageSize = coalesce(?, pageSize),
             jpegQuality = coalesce(?, jpegQuality)`,
          defaultLanguage,
          pageSize,
          jpegQuality,
        );
        transaction.announce({ kind: 'settings' });
      }),
  };
}

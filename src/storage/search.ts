import { foldQuery } from '@/domain/search/fold';
import type { SearchHit } from '@/domain/store';

import type { Database } from './database';

// CROSS JOIN fixes the order of the loops, so SQLite walks the indexes and stops at the limit instead of sorting every
// match. instr() has no wildcards, so "%" and "_" are plain text.
const SEARCH = `
  SELECT pageId, title AS sessionTitle, position
  FROM sessions CROSS JOIN pages ON sessionId = sessions.id CROSS JOIN pageTexts ON pageId = pages.id
  WHERE instr(searchText, ?)
  ORDER BY sessions.updatedAt DESC, sessions.id, position
  LIMIT ?`;

export async function search(database: Database, query: string, limit: number): Promise<SearchHit[]> {
  const folded = foldQuery(query);
  return folded === '' ? [] : database.all<SearchHit>(SEARCH, folded, limit);
}

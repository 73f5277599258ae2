import { useMemo } from 'react';

import type { Page, PageSummary } from '@/domain/page';
import type { Session } from '@/domain/session';
import type { Settings } from '@/domain/settings';

import { useStored, type StoreQuery } from './useStored';

const ALL_SESSIONS: StoreQuery<Session[]> = {
  load: (store) => store.sessions.list(),
  isAffectedBy: (change) => change.kind === 'session',
};

export function useSessions(): Session[] | undefined {
  return useStored(ALL_SESSIONS);
}

const SETTINGS: StoreQuery<Settings> = {
  load: (store) => store.settings.get(),
  isAffectedBy: (change) => change.kind === 'settings',
};

export function useSettings(): Settings | undefined {
  return useStored(SETTINGS);
}

function oneSession(sessionId: string): StoreQuery<Session | null> {
  return {
    load: (store) => store.sessions.get(sessionId),
    isAffectedBy: (change) => change.kind === 'session' && change.sessionId === sessionId,
  };
}

export function useSession(sessionId: string): Session | null | undefined {
  return useStored(useMemo(() => oneSession(sessionId), [sessionId]));
}

function onePage(pageId: string): StoreQuery<Page | null> {
  return {
    load: (store) => store.pages.get(pageId),
    isAffectedBy: (change) => change.kind === 'session' || (change.kind === 'page' && change.pageId === pageId),
  };
}

export function usePage(pageId: string): Page | null | undefined {
  return useStored(useMemo(() => onePage(pageId), [pageId]));
}

function pagesOf(sessionId: string): StoreQuery<PageSummary[]> {
  return {
    async load(store, update) {
      if (!update?.changes.every((change) => change.kind === 'page')) return store.pages.list(sessionId);
      const fresh = await Promise.all(update.changes.map((change) => store.pages.summary(change.pageId)));
      return update.previous.map((page) => fresh.find((candidate) => candidate?.id === page.id) ?? page);
    },
    isAffectedBy: (change) => change.kind !== 'settings' && change.sessionId === sessionId,
  };
}

/** When one page changes, the others keep their identity, so their tiles do not render again. */
export function usePages(sessionId: string): PageSummary[] | undefined {
  return useStored(useMemo(() => pagesOf(sessionId), [sessionId]));
}

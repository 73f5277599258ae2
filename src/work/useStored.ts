import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Change, Store } from '@/domain/store';

import { useWorkspace } from './WorkspaceContext';

export interface StoreQuery<Value> {
  /** After the first load, `update` holds the last value and what has changed since. */
  load(store: Store, update?: { previous: Value; changes: Change[] }): Promise<Value>;
  isAffectedBy(change: Change): boolean;
}

/** Loads now and after each change. Changes that come during a load are answered by one more load, not one each. */
function watch<Value>(
  store: Store,
  query: StoreQuery<Value>,
  report: (outcome: PromiseSettledResult<Value>) => void,
): () => void {
  const changes: Change[] = [];
  let isWatching = true;

  async function load(last?: PromiseSettledResult<Value>): Promise<PromiseSettledResult<Value>> {
    const since = changes.splice(0);
    const update = last?.status === 'fulfilled' ? { previous: last.value, changes: since } : undefined;
    const [outcome] = await Promise.allSettled([query.load(store, update)]);
    if (isWatching) report(outcome);
    return outcome;
  }

  let lastLoad = load();
  const unsubscribe = store.subscribe((change) => {
    if (!query.isAffectedBy(change)) return;
    if (changes.length === 0) lastLoad = lastLoad.then(load);
    changes.push(change);
  });
  return () => {
    isWatching = false;
    unsubscribe();
  };
}

/**
 * A value from the database, kept current while its screen is on top. It is undefined until the first load, and a new
 * query keeps the old value until its own arrives. A failed load goes to the nearest error boundary.
 */
export function useStored<Value>(query: StoreQuery<Value>): Value | undefined {
  const { store } = useWorkspace();
  const [outcome, setOutcome] = useState<PromiseSettledResult<Value>>();
  const isOnScreen = useIsFocused();
  useEffect(() => (isOnScreen ? watch(store, query, setOutcome) : undefined), [store, query, isOnScreen]);
  if (outcome?.status === 'rejected') throw outcome.reason;
  return outcome?.value;
}

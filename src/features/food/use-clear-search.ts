import { startTransition, useEffect, useState, type RefObject } from 'react';
import type { SearchFieldHandle } from '../../ui/controls/search-field';

/**
 * Clears a query that has found its food, unless the user has begun typing the next. The food is
 * shown as added a frame earlier, since the next list takes longer to draw.
 */
export function useClearSearch(search: RefObject<SearchFieldHandle | null>) {
  const [spent, setSpent] = useState<{ query: string }>();

  useEffect(() => {
    if (!spent) return;

    const frame = requestAnimationFrame(() => {
      if (spent.query === search.current?.query) startTransition(search.current.clear);
    });
    return () => cancelAnimationFrame(frame);
  }, [search, spent]);

  return (query: string) => setSpent({ query });
}

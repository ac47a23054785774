import { notifyManager, QueryClient } from '@tanstack/react-query';

// By default a result reaches its screen through a timer, and so can miss a frame.
notifyManager.setScheduler(queueMicrotask);

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // The data is on the phone: it needs no network, and changes only when the app writes.
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
      },
    },
  });

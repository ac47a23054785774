import { QueryClient } from '@tanstack/react-query';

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

import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

/** Makes the hooks for a value that outlives a screen, but not the run of the app. */
export function createRemembered<Value>(name: string, initial: Value) {
  const queryKey = ['remembered', name];

  function useValue() {
    return useQuery<Value>({ queryKey, queryFn: skipToken, gcTime: Infinity }).data ?? initial;
  }

  function useUpdate() {
    const queryClient = useQueryClient();

    return (update: (current: Value) => Value) =>
      void queryClient.setQueryData<Value>(queryKey, (current) => update(current ?? initial));
  }

  return [useValue, useUpdate] as const;
}

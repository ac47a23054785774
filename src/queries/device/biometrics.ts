import { useQuery } from '@tanstack/react-query';
import { useMessages } from '../../i18n/language-context';
import { useOnReturn } from './app-state';
import { useServices } from './services-context';

export type Sensor = NonNullable<ReturnType<typeof useSensor>>;

/** Face ID or its like, while the phone has one that is set up and allowed. */
export function useSensor() {
  const t = useMessages();
  const { biometrics } = useServices();
  const { data: kind, refetch } = useQuery({
    queryKey: ['biometrics'],
    queryFn: () => biometrics.kind(),
    staleTime: 0,
  });
  useOnReturn(refetch);
  if (!kind) return null;

  const words = { prompt: t.lock.sensorPrompt, cancel: t.common.cancel };

  return {
    name: t.lock.sensors[kind],
    icon: kind === 'faceId' ? 'face' : 'fingerprint',
    recognize: () => biometrics.recognize(words).catch(() => false),
  } as const;
}

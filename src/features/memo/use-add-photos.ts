import { useState } from 'react';
import type { DateKey } from '../../domain/dates';
import { failureKindOf } from '../../domain/failure';
import { MAX_PHOTOS, roomForPhotos, type PhotoSource } from '../../domain/photo';
import { useMessages } from '../../i18n/language-context';
import { useAddPhoto } from '../../state/photos';
import { useServices } from '../../state/services-context';
import { useSetup } from '../../state/setup';
import { useToast } from '../../ui/toast';
import { useOnceAtATime } from '../../ui/use-once-at-a-time';
import { usePremiumPrompt } from '../../ui/use-premium-prompt';

function blamePicture(error: unknown) {
  if (failureKindOf(error) === 'storageFull') throw error;
  return 'unreadable' as const;
}

/** Picks photos and stores them at once, for a memo that has `count` of them. */
export function useAddPhotos(date: DateKey, count: number) {
  const t = useMessages();
  const toast = useToast();
  const { photoPicker } = useServices();
  const addPhoto = useAddPhoto();
  const promptPremium = usePremiumPrompt();
  const once = useOnceAtATime();
  const room = roomForPhotos(count, useSetup().isPremium);

  const [problem, setProblem] = useState<'denied' | 'unreadable' | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  async function pickAndStore(source: PhotoSource) {
    const picked = await photoPicker.pick(source, room, date).catch(blamePicture);

    if (typeof picked === 'string') setProblem(picked);
    else for (const photo of picked) await addPhoto(date, photo);
  }

  async function addFrom(source: PhotoSource) {
    if (room === 0) return promptPremium(t.memo.morePhotos(MAX_PHOTOS));

    await once('photos', async () => {
      setIsAdding(true);
      setProblem(null);
      await pickAndStore(source).catch(toast.failed);
      setIsAdding(false);
    });
  }

  return { addFrom, isAdding, problem };
}

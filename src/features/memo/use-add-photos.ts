import { useState } from 'react';
import { unlessStorageFull } from '../../core/failures/failure';
import { MAX_PHOTOS, roomForPhotos, type PhotoSource } from '../../core/memos/photo';
import type { DateKey } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { usePremiumPrompt } from '../../parts/purchases/use-premium-prompt';
import { useServices } from '../../queries/device/services-context';
import { useAddPhoto } from '../../queries/photos';
import { useSetup } from '../../queries/setup';
import { useOnceAtATime } from '../../ui/controls/use-once-at-a-time';
import { useToast } from '../../ui/overlays/toast';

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
    const picked = await photoPicker.pick(source, room, date).catch(unlessStorageFull);
    if (picked === 'denied') {
      setProblem(picked);
      return;
    }

    for (const photo of picked ?? [null]) {
      if (photo) await addPhoto(date, photo);
      else setProblem('unreadable');
    }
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

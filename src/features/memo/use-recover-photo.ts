import { useEffect, useEffectEvent } from 'react';
import { useMessages } from '../../i18n/language-context';
import { useServices } from '../../queries/device/services-context';
import { useAddPhoto } from '../../queries/photos';
import { useToast } from '../../ui/overlays/toast';

/** Adds the photo that was being taken when the app was last ended to the memo that it was for. */
export function useRecoverPhoto() {
  const t = useMessages();
  const toast = useToast();
  const { photoPicker } = useServices();
  const addPhoto = useAddPhoto();

  async function recover() {
    const taken = await photoPicker.takeInterrupted();
    if (!taken) return;

    await addPhoto(taken.date, taken.photo);
    toast.saved(t.memo.recovered(t.dates.day(taken.date)));
  }

  const onLaunch = useEffectEvent(() => recover().catch(toast.failed));
  useEffect(() => void onLaunch(), []);
}

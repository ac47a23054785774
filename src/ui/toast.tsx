import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { describeFailedSave } from '../i18n/describe-failure';
import { useMessages } from '../i18n/language-context';
import { ToastCard, type Notice } from './toast-card';

/** Above the tab bar together with the buttons of the day. */
const BOTTOM_OFFSET = 136;
const GLANCE_MS = 2200;
const READ_AND_ACT_MS = 8000;

const config = {
  // The library parks a hidden toast off the screen, where a screen reader would still find it.
  notice: ({ props, isVisible }: ToastConfigParams<Notice>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();

  return (
    <Toast type="notice" config={config} position="bottom" bottomOffset={bottom + BOTTOM_OFFSET} />
  );
}

function show(notice: Notice, visibilityTime: number) {
  Toast.show({ props: notice, visibilityTime });
  AccessibilityInfo.announceForAccessibility(notice.text);
}

export const hideToast = () => Toast.hide();

export function useToast() {
  const t = useMessages();

  const failed = (error: unknown) =>
    show({ mood: 'worried', text: describeFailedSave(error, t) }, READ_AND_ACT_MS);

  const undoAction = (undo: () => Promise<void>) => ({
    label: t.common.undo,
    onPress: () => {
      hideToast();
      undo().catch(failed);
    },
  });

  return {
    failed,
    saved: (text: string) => show({ mood: 'cheering', text }, GLANCE_MS),
    deleted: (text: string, undo?: () => Promise<void>) =>
      show(
        { mood: 'calm', text, action: undo && undoAction(undo) },
        undo ? READ_AND_ACT_MS : GLANCE_MS,
      ),
  };
}

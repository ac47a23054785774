import { startTransition, useEffect } from 'react';
import { AccessibilityInfo, Easing } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';
import { describeFailedSave } from '../../i18n/describe-failure';
import { useMessages } from '../../i18n/language-context';
import type { Mood } from '../characters/art/moods';
import { Character } from '../characters/character';
import { Touchable } from '../controls/touchable';
import { runAsUnfinished, setUnfinished } from '../forms/unfinished-work';
import { Row } from '../layout/layout';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme-context';
import { radius, space, TOUCH_SIZE } from '../theme/tokens';
import { whenUncovered } from './when-uncovered';

interface Notice {
  mood: Mood;
  text: string;
  action?: { label: string; onPress: () => void };
}

function ToastCard({ mood, text, action }: Notice) {
  const styles = useStyles();

  return (
    <Row
      role="status"
      gap="sm"
      style={[styles.card, action ? styles.withAction : styles.untouchable]}
    >
      <Character mood={mood} size={40} />
      <Text variant="label" color="onInverse" numberOfLines={3} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          cancelable={false}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="label" color="onInverse" bold style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** Clears the tab bar and the day's buttons above it. */
const BOTTOM_OFFSET = 136;
/** Above the footer that rests on the keyboard. */
const KEYBOARD_OFFSET = 76;
const GLANCE_MS = 2200;
const READ_AND_ACT_MS = 8000;

// On Android the library animates in JavaScript, and its own spring takes over a second to rest.
const SLIDE = { type: 'timing', duration: 160, easing: Easing.out(Easing.cubic) } as const;
const ANIMATIONS = { enter: SLIDE, exit: { ...SLIDE, duration: 0 } };

const config = {
  // The library parks a hidden toast off the screen, where a screen reader would still find it.
  notice: ({ props, isVisible }: ToastConfigParams<Notice>) =>
    isVisible && <ToastCard {...props} />,
};

/** The host is drawn after the first frame. A toast that comes sooner, as at an unlock, waits. */
let hasHost = false;
let waiting: ToastShowParams | null = null;

function present(toast: ToastShowParams) {
  // A transition, so that the changed screen is drawn before the toast.
  if (hasHost) startTransition(() => Toast.show(toast));
  waiting = hasHost ? null : toast;
}

function startHosting() {
  hasHost = true;
  if (waiting) present(waiting);

  return () => {
    hasHost = false;
    setUndoOnShow(null);
  };
}

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const offset = Math.max(bottom + BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET);
  useEffect(() => startHosting(), []);

  return (
    <Toast
      type="notice"
      config={config}
      position="bottom"
      bottomOffset={offset}
      animationConfig={ANIMATIONS}
    />
  );
}

interface UndoOffer extends Notice {
  undo: () => Promise<void>;
  /** The offer that this one covered. It comes back once this one is taken up. */
  earlier: UndoOffer | null;
}

const UNDO = Symbol('undo');
let undoOnShow: UndoOffer | null = null;

function setUndoOnShow(offer: UndoOffer | null) {
  undoOnShow = offer;
  setUnfinished(UNDO, offer !== null);
}

function show(notice: Notice, visibilityTime: number, offer = undoOnShow) {
  whenUncovered(() => {
    setUndoOnShow(offer);
    present({ props: notice, visibilityTime, onHide: () => setUndoOnShow(null) });
    AccessibilityInfo.announceForAccessibility(notice.text);
  });
}

export const hideToast = () => Toast.hide();

export function useToast() {
  const t = useMessages();

  const failed = (error: unknown) =>
    show({ mood: 'worried', text: describeFailedSave(error, t) }, READ_AND_ACT_MS);

  function offerUndo(offer: UndoOffer) {
    const onPress = () => {
      hideToast();
      runAsUnfinished(offer.undo).then(() => offer.earlier && offerUndo(offer.earlier), failed);
    };

    show({ ...offer, action: { label: t.common.undo, onPress } }, READ_AND_ACT_MS, offer);
  }

  const report = (mood: Notice['mood']) => (text: string, undo?: () => Promise<void>) => {
    if (undo) offerUndo({ mood, text, undo, earlier: undoOnShow });
    else show({ mood, text }, GLANCE_MS);
  };

  return { failed, saved: report('cheering'), deleted: report('calm') };
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    maxWidth: '95%',
    paddingVertical: 6,
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
  },
  withAction: { paddingLeft: space.sm, paddingRight: space.xs },
  untouchable: { pointerEvents: 'none' },
  text: { flexShrink: 1 },
  action: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: space.sm },
  actionLabel: { textDecorationLine: 'underline' },
}));

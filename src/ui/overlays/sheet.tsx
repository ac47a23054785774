import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessages } from '../../i18n/language-context';
import { IconButton } from '../controls/icon-button';
import { Column, Row } from '../layout/layout';
import { TitleBlock } from '../layout/title-block';
import { useAnnouncement } from '../status/use-announcement';
import { makeStyles } from '../theme/theme-context';
import { radius, space } from '../theme/tokens';
import { Backdrop } from './backdrop';
import { Overlay } from './overlay-host';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** A control beside the title. */
  action?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** So short that the buttons at the sheet's foot can be tapped from its first frame. */
const RISE = {
  from: { translateY: 28 },
  animate: { translateY: 0 },
  transition: { type: 'timing', duration: 140, easing: Easing.out(Easing.cubic) },
} as const;

/** A panel that rises from the bottom of the screen. It is open while it is rendered. */
export function Sheet({ title, subtitle, action, onClose, children }: SheetProps) {
  const t = useMessages();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useAnnouncement(title);

  return (
    <Overlay>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.stage}
      >
        <Backdrop onDismiss={onClose} />
        <MotiView
          role="dialog"
          aria-modal
          accessibilityViewIsModal
          aria-label={title}
          onAccessibilityEscape={onClose}
          {...RISE}
          style={[styles.panel, { marginTop: top + space.lg, paddingBottom: bottom + space.md }]}
        >
          <Row style={styles.header}>
            <Column grow>
              <TitleBlock title={title} subtitle={subtitle} />
            </Column>
            {action}
            <IconButton
              icon="close"
              emphasis="neutral"
              size={32}
              label={t.common.close}
              onPress={onClose}
            />
          </Row>
          {children}
        </MotiView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

/** A sheet's contents, which scroll when room is short, above a footer that stays in view. */
export function SheetBody({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  const styles = useStyles();

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      {footer !== undefined && <Column style={styles.footer}>{footer}</Column>}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: {
    paddingTop: space.md,
    paddingBottom: space.sm,
    paddingLeft: space.lg,
    paddingRight: 10,
  },
  body: { gap: space.md, paddingHorizontal: space.lg },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md },
}));

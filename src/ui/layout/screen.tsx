import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/theme-context';
import { CARD_GAP, space } from '../theme/tokens';
import { Header, type HeaderProps } from './header';
import { Column } from './layout';

interface ScreenProps {
  header?: ReactNode;
  /** Stays within thumb reach: above the keyboard, the home bar and the tab bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The home bar's height, where no tab bar keeps clear of it. An open keyboard takes its place. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  return use(TabBarLayoutContext) === undefined ? bottom : 0;
}

/** The ground of a screen, clear of the system's bars. It knows nothing of the keyboard. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset();

  return <View style={[styles.page, { paddingTop, paddingBottom }]}>{children}</View>;
}

export function ScreenFooter(props: Pick<ViewProps, 'onLayout' | 'children'>) {
  const styles = useStyles();
  return <View {...props} style={styles.footer} />;
}

/** A screen with no text field. One with fields to scroll to is a `FormLayout`. */
export function Screen({ header, footer, children }: ScreenProps) {
  return (
    <ScreenFrame>
      {header}
      <Column grow>{children}</Column>
      {footer !== undefined && <ScreenFooter>{footer}</ScreenFooter>}
    </ScreenFrame>
  );
}

/** A screen with a search field. It shrinks to the room above the keyboard. */
export function TypingScreen(props: ScreenProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.page}
    >
      <Screen {...props} />
    </KeyboardAvoidingView>
  );
}

export const scrollBodyProps = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
  },
} satisfies ScrollViewProps;

/** A screen's column of cards. It takes the focus, so that a keyboard can scroll one with no control. */
export function ScrollBody(props: { ref?: Ref<ScrollView>; children: ReactNode }) {
  return <ScrollView {...scrollBodyProps} tabIndex={0} {...props} />;
}

type ScrollScreenProps = HeaderProps & Omit<ScreenProps, 'header'>;

/** The usual screen: a title above a column of cards. */
export function ScrollScreen({ footer, children, ...header }: ScrollScreenProps) {
  return (
    <Screen header={<Header {...header} />} footer={footer}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.page,
  },
}));

import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
import { makeStyles } from './theme/theme-context';
import { CARD_GAP, space } from './theme/tokens';

interface ScreenProps {
  header?: ReactNode;
  /** Stays within thumb reach: above the keyboard, the home bar and the tab bar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    // The keyboard covers the home bar, so it takes the place of that inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.page}
    >
      <Column grow style={{ paddingTop: insets.top, paddingBottom: bottomInset }}>
        {header}
        <Column grow>{children}</Column>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </Column>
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

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  footer: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
}));

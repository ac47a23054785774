import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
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

/** A screen's column of cards. */
export function ScrollBody({ children }: { children: ReactNode }) {
  const styles = useStyles();

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: space.md, paddingBottom: space.md },
  footer: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
}));

import { useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Column } from '../layout';
import { Screen, scrollBodyProps } from '../screen';
import { space } from '../theme/tokens';

/** Under the field in focus, for its error. */
const ERROR_ROOM = 2 * space.xl;

interface FormLayoutProps {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A screen that keeps the field in focus clear of both the keyboard and the footer above it. */
export function FormLayout({ header, footer, children }: FormLayoutProps) {
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen
      header={header}
      footer={
        <Column gap="sm" onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </Column>
      }
    >
      <KeyboardAwareScrollView {...scrollBodyProps} bottomOffset={footerHeight + ERROR_ROOM}>
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

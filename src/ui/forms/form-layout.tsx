import { useState, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { Column } from '../layout/layout';
import { ScreenFooter, ScreenFrame, scrollBodyProps, useBottomInset } from '../layout/screen';
import { space } from '../theme/tokens';
import { useUnfinishedWork } from './unfinished-work';

/** Under the field in focus, for its error. */
const ERROR_ROOM = 2 * space.lg;

interface FormLayoutProps {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/**
 * A screen that keeps the field in focus clear of both the keyboard and the footer that rides on it.
 * Do not put it inside a `Screen`: both would leave room for the keyboard.
 */
export function FormLayout({ header, footer, children }: FormLayoutProps) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  useUnfinishedWork();

  return (
    <ScreenFrame>
      {header}
      <Column grow>
        <KeyboardAwareScrollView
          {...scrollBodyProps}
          bottomOffset={footerHeight + ERROR_ROOM}
          extraKeyboardSpace={-bottomInset}
        >
          {children}
        </KeyboardAwareScrollView>
      </Column>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { describeFailure } from '../../i18n/describe-failure';
import { useMessages } from '../../i18n/language-context';
import { Button } from '../controls/button';
import { Screen, ScrollBody } from '../layout/screen';
import { Caption } from '../text/text';
import { EmptyState } from './empty-state';

function FailedScreen({ error, resetErrorBoundary }: FallbackProps) {
  const t = useMessages();
  const navigation = useNavigation();

  return (
    <Screen>
      <ScrollBody>
        <EmptyState mood="worried" title={t.failures.notShown} body={t.failures.diaryIsSafe}>
          <Button label={t.common.retry} emphasis="soft" onPress={resetErrorBoundary} />
          {navigation.canGoBack() && (
            <Button label={t.common.back} emphasis="plain" onPress={() => navigation.goBack()} />
          )}
          <Caption centered>{describeFailure(error, t)}</Caption>
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}

/** Keeps an error in one screen from taking the rest of the app with it. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={FailedScreen}>{children}</ErrorBoundary>;
}

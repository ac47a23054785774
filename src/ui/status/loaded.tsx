import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { describeFailure } from '../../i18n/describe-failure';
import { useMessages } from '../../i18n/language-context';
import { Button } from '../controls/button';
import { Column } from '../layout/layout';
import { useTheme } from '../theme/theme-context';
import { EmptyState } from './empty-state';

/** Most reads take a frame or two, and a spinner for those would only flicker. */
const SPINNER_DELAY_MS = 400;

function Waiting() {
  const t = useMessages();
  const { colors } = useTheme();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column grow justify="center">
      {isSlow && <ActivityIndicator aria-label={t.common.loading} color={colors.accent} />}
    </Column>
  );
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  /** Which heading a failure gets. */
  failure?: 'notLoaded' | 'notOpened';
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, or its loading state, or why it failed with a way to try again. */
export function Loaded<Data>({ query, failure = 'notLoaded', children }: LoadedProps<Data>) {
  const t = useMessages();

  if (!query.error) return query.data === undefined ? <Waiting /> : children(query.data);

  return (
    <EmptyState mood="worried" title={t.failures[failure]} body={describeFailure(query.error, t)}>
      <Button label={t.common.retry} emphasis="soft" onPress={query.refetch} />
    </EmptyState>
  );
}

interface LoadedInPlaceProps<Data> {
  query: LoadedProps<Data>['query'] & { outdatedData: Data | undefined };
  /** The content itself hides whatever part of it is drawn late. */
  hidesLateParts?: boolean;
  children: (data: Data) => ReactNode;
}

/** Fills the screen. Outdated data is hidden but stays mounted, so that a list keeps its place. */
export function LoadedInPlace<Data>({ query, hidesLateParts, children }: LoadedInPlaceProps<Data>) {
  const isOutdated = query.outdatedData !== undefined;
  // Shown one render late, in case a part of the content defers its own update.
  const isHidden = useDeferredValue(isOutdated && !hidesLateParts) || isOutdated;

  return (
    <Column grow>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.fill, isHidden && styles.hidden]}
      >
        <Loaded query={isOutdated ? { ...query, data: query.outdatedData } : query}>
          {children}
        </Loaded>
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          <Waiting />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

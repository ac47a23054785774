import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Mood } from '../characters/art/moods';
import { Character } from '../characters/character';
import { Column } from '../layout/layout';
import { Subtext, Text } from '../text/text';
import { space } from '../theme/tokens';

interface EmptyStateProps {
  mood: Mood;
  title: string;
  /** Says what to do next. */
  body: string;
  children?: ReactNode;
}

export function EmptyState({ mood, title, body, children }: EmptyStateProps) {
  return (
    <Column gap="lg" justify="center" style={styles.box}>
      <Column gap="sm" align="center">
        <Character mood={mood} size={112} />
        <Text variant="heading" centered>
          {title}
        </Text>
        <Subtext centered>{body}</Subtext>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ box: { flexGrow: 1, padding: space.xl } });

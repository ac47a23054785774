import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Mood } from '../characters/art/moods';
import { Character, StillCharacter } from '../characters/character';
import { Column } from '../layout/layout';
import { Subtext, Text } from '../text/text';
import { space } from '../theme/tokens';

interface EmptyStateProps {
  mood: Mood;
  title: string;
  /** Says what to do next. */
  body: string;
  /** For a screen that is opened many times a day. */
  isStill?: boolean;
  children?: ReactNode;
}

export function EmptyState({ mood, title, body, isStill, children }: EmptyStateProps) {
  const Companion = isStill ? StillCharacter : Character;

  return (
    <Column gap="lg" justify="center" style={styles.box}>
      <Column gap="sm" align="center">
        <Companion mood={mood} size={112} />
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

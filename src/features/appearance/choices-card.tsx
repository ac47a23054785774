import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/layout/card';
import { SectionTitle } from '../../ui/lists/section-title';
import { Caption } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';

interface ChoicesCardProps {
  title: string;
  note?: string;
  children: ReactNode;
}

export function ChoicesCard({ title, note, children }: ChoicesCardProps) {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card style={styles.card}>
        {children}
        {note !== undefined && <Caption centered>{note}</Caption>}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: space.sm, gap: space.sm } });

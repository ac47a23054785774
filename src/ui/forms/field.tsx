import type { PropsWithChildren, ReactNode } from 'react';
import { Column, Row } from '../layout/layout';
import { useAnnouncement } from '../status/use-announcement';
import { Caption, Text } from '../text/text';
import { makeStyles } from '../theme/theme-context';
import { radius, space } from '../theme/tokens';

export interface Captions {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<Captions>) {
  useAnnouncement(error);

  return (
    <Column gap="xs">
      <Caption bold>{label}</Caption>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="label" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}

interface FieldBoxProps {
  isFocused?: boolean;
  hasError: boolean;
  children: ReactNode;
}

/** The rounded well in which a field's value sits. */
export function FieldBox({ isFocused, hasError, children }: FieldBoxProps) {
  const styles = useStyles();

  return (
    <Row gap="sm" style={[styles.box, isFocused && styles.focused, hasError && styles.wrong]}>
      {children}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    borderWidth: 2,
    borderColor: colors.well,
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.text, backgroundColor: colors.card },
  wrong: { borderColor: colors.danger },
}));

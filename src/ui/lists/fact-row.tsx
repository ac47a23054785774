import { StyleSheet } from 'react-native';
import { joinSpoken } from '../../i18n/format';
import type { Emphasis } from '../controls/button';
import { IconDisc } from '../controls/icon-button';
import type { IconName } from '../icons/icon';
import { Column, Row } from '../layout/layout';
import { Text } from '../text/text';
import { space } from '../theme/tokens';

interface FactRowProps {
  icon?: IconName;
  emphasis?: Emphasis;
  title: string;
  detail: string;
  figure?: string;
}

/** Looks like a list's row, but takes no tap. */
export function FactRow({ icon, emphasis = 'soft', title, detail, figure }: FactRowProps) {
  return (
    <Row
      accessible
      role="group"
      aria-label={joinSpoken(title, figure, detail)}
      gap="md"
      style={styles.row}
    >
      {icon && <IconDisc icon={icon} emphasis={emphasis} />}
      <Column grow>
        <Text>{title}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Column>
      {figure !== undefined && <Text variant="title">{figure}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.lg, paddingVertical: 7 } });

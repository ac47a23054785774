import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { IconButton } from '../controls/icon-button';
import { TOUCH_SIZE } from '../theme/tokens';
import { Column, Row } from './layout';
import { TitleBlock } from './title-block';

interface HeaderBarProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

export function HeaderBar({ leading, trailing, children }: HeaderBarProps) {
  return (
    <Row style={styles.bar}>
      <Row style={styles.side}>{leading}</Row>
      <Column grow align="center">
        {children}
      </Column>
      <Row style={styles.side}>{trailing}</Row>
    </Row>
  );
}

export function BackButton() {
  const t = useMessages();
  const navigation = useNavigation();

  return <IconButton icon="back" label={t.common.back} onPress={() => navigation.goBack()} />;
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** For a tab, which has nothing to go back to. */
  isRoot?: boolean;
  trailing?: ReactNode;
}

export function Header({ title, subtitle, isRoot, trailing }: HeaderProps) {
  return (
    <HeaderBar leading={!isRoot && <BackButton />} trailing={trailing}>
      <TitleBlock centered title={title} subtitle={subtitle} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: 6 },
  side: { minWidth: TOUCH_SIZE },
});

import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { useIndexProgress } from '../../queries/past';
import { Card } from '../../ui/layout/card';
import { ProgressBar } from '../../ui/status/progress-bar';
import { Subtext } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';

/** Shows while the index catches up after an update, a restore or an import. */
export function IndexProgress() {
  const { preparing } = useMessages().pastSearch;
  const share = useIndexProgress();
  if (share === null) return null;

  return (
    <Card style={styles.card}>
      <Subtext>{preparing}</Subtext>
      <ProgressBar label={preparing} share={share} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { margin: space.md } });

import { StyleSheet } from 'react-native';
import type { Graph, KeyFigure } from '../../core/graphs/graph';
import { joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Card } from '../../ui/layout/card';
import { Stat, StatRow } from '../../ui/text/stat';
import { Caption } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';
import { labelText, statOf } from './graph-text';

export function Headline(headline: KeyFigure) {
  const t = useMessages();
  const stat = statOf(headline, t);
  const label = joinDetails(stat.label, headline.basis && labelText(headline.basis, t));

  return <Stat {...stat} label={label} variant="figure" centered={false} style={styles.headline} />;
}

export function KeyFigures({ figures }: { figures: readonly KeyFigure[] }) {
  const t = useMessages();
  if (figures.length === 0) return null;

  return (
    <Card style={styles.figures}>
      <StatRow stats={figures.map((figure) => statOf(figure, t))} />
    </Card>
  );
}

export function Note({ note }: Pick<Graph, 'note'>) {
  const t = useMessages();
  if (!note) return null;

  return (
    <Caption style={styles.note}>
      {note === 'afterExercise' ? t.graphs.afterExercise : t.graphs.known(note.knownPercent)}
    </Caption>
  );
}

const styles = StyleSheet.create({
  headline: { maxWidth: '100%', paddingHorizontal: space.xs },
  note: { padding: space.xs, paddingBottom: 0 },
  figures: { padding: 10 },
});

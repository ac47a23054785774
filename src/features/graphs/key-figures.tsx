import { StyleSheet, View } from 'react-native';
import type { Graph, KeyFigure } from '../../core/graphs/graph';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Card } from '../../ui/layout/card';
import { Figure } from '../../ui/text/figure';
import { StatRow } from '../../ui/text/stat';
import { Caption } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';
import { figureOf, labelText } from './graph-text';

export function Headline(headline: KeyFigure) {
  const t = useMessages();
  const label = labelText(headline.label, t);
  const { value, unit } = figureOf(headline, headline.value, t);

  return (
    <View
      accessible
      role="group"
      aria-label={joinSpoken(label, value, value && unit)}
      style={styles.headline}
    >
      <Caption>{label}</Caption>
      <Figure variant="figure" value={value} unit={unit} />
    </View>
  );
}

export function KeyFigures({ figures }: { figures: readonly KeyFigure[] }) {
  const t = useMessages();
  if (figures.length === 0) return null;

  const stats = figures.map((figure) => ({
    label: labelText(figure.label, t),
    ...figureOf(figure, figure.value, t),
  }));

  return (
    <Card style={styles.figures}>
      <StatRow stats={stats} />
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

import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  align?: keyof typeof aligned;
  justify?: keyof typeof justified;
  /** Takes an equal share of the room that is left. */
  grow?: boolean;
}

function viewProps({ gap, align, justify, grow, style, ...props }: StackProps): ViewProps {
  const arrangement = [gap && gaps[gap], align && aligned[align], justify && justified[justify]];
  return { ...props, style: [arrangement, grow && styles.grow, style] };
}

export function Column(props: StackProps) {
  return <View {...viewProps(props)} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <View
      {...viewProps({ align: 'center', ...props, style: [styles.row, wrap && styles.wrap, style] })}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const aligned = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justified = StyleSheet.create({
  'flex-end': { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  'space-around': { justifyContent: 'space-around' },
  'space-between': { justifyContent: 'space-between' },
  'space-evenly': { justifyContent: 'space-evenly' },
});

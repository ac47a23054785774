import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space } from './theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes an equal share of the room that is left. */
  grow?: boolean;
}

function viewProps({ gap, align, justify, grow, style, ...props }: StackProps): ViewProps {
  const arrangement = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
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

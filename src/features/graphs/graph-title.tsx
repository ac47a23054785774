import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { GraphId } from '../../core/graphs/graph-types';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { BAR_TEXT } from '../../ui/layout/large-text';
import { Text } from '../../ui/text/text';
import { space, TOUCH_SIZE } from '../../ui/theme/tokens';
import { GraphPicker } from './graph-picker';

/** The graph's name, which opens the list of them all. */
export function GraphTitle({ id, onPick }: { id: GraphId; onPick: (id: GraphId) => void }) {
  const t = useMessages();
  const [isPicking, setIsPicking] = useState(false);

  function pick(next: GraphId) {
    onPick(next);
    setIsPicking(false);
  }

  return (
    <>
      <Touchable
        label={joinSpoken(t.graphs.names[id], t.graphs.choose)}
        onPress={() => setIsPicking(true)}
        style={styles.title}
      >
        <Text centered variant="title" {...BAR_TEXT} style={styles.name}>
          {t.graphs.names[id]}
        </Text>
        <Icon name="down" size={16} color="muted" />
      </Touchable>
      {isPicking && <GraphPicker chosen={id} onPick={pick} onClose={() => setIsPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  name: { flexShrink: 1, fontSize: 18, lineHeight: 24 },
});

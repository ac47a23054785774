import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useReducer,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnfinishedWork } from '../forms/unfinished-work';

interface Layer {
  id: string;
  /** `null` takes the layer away. */
  content: ReactElement | null;
}

function withLayer(layers: readonly Layer[], layer: Layer): readonly Layer[] {
  const isShown = layers.some(({ id }) => id === layer.id);
  const next = isShown
    ? layers.map((each) => (each.id === layer.id ? layer : each))
    : [...layers, layer];

  return next.filter(({ content }) => content !== null);
}

const SetLayerContext = createContext<(layer: Layer) => void>(() => {
  throw new Error('An overlay needs an OverlayHost above it');
});

/**
 * Draws sheets and dialogs over one screen. React Native's `Modal` opens a window of its own, which
 * would cover toasts and any screen that is opened from it.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [layers, setLayer] = useReducer(withLayer, []);
  useUnfinishedWork(layers.length > 0);

  return (
    <SetLayerContext value={setLayer}>
      <View collapsable={false} aria-hidden={layers.length > 0} style={styles.screen}>
        {children}
      </View>
      {layers.map(({ id, content }, index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < layers.length - 1}
          style={styles.layer}
        >
          {content}
        </View>
      ))}
    </SetLayerContext>
  );
}

/** Gives the calling component one layer to draw on, until it unmounts. */
export function useLayer() {
  const id = useId();
  const setLayer = use(SetLayerContext);

  useLayoutEffect(() => () => setLayer({ id, content: null }), [id, setLayer]);

  return (content: ReactElement | null) => setLayer({ id, content });
}

/** Its children are drawn one render late, so keep a text input's state in a component inside them. */
export function Overlay({ children }: { children: ReactElement }) {
  const draw = useLayer();
  useLayoutEffect(() => draw(children), [draw, children]);

  return null;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
});

import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Scrolls back to the top whenever `page` changes. Give `onScroll` to the view that scrolls. */
export function useStartAtTop(page: string | undefined, scrollToTop: () => unknown) {
  const offset = useRef(0);

  const rewind = useEffectEvent(() => {
    if (offset.current > 0) scrollToTop();
    offset.current = 0;
  });
  useLayoutEffect(() => rewind(), [page]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    offset.current = nativeEvent.contentOffset.y;
  }

  return { offset, onScroll };
}

import type { SpriteProps } from '../../src/platform/sprite/sprite';
import { urlOf } from './asset-url';

/** One element, where react-native-web's Image would take four and load the sheet anew for each. */
export function BrowserSprite({ sheet: { asset, columns, sidePt }, column, row }: SpriteProps) {
  const style = {
    flexShrink: 0,
    width: sidePt,
    height: sidePt,
    backgroundImage: `url("${urlOf(asset)}")`,
    backgroundSize: columns * sidePt,
    backgroundPosition: `${-column * sidePt}px ${-row * sidePt}px`,
  };

  return <div style={style} />;
}

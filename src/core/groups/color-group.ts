import type { Swatch } from '../appearance/swatches';

export const GROUP_NAME_MAX_LENGTH = 20;

export interface ColorGroup {
  id: number;
  name: string;
  color: Swatch;
}

import type { ComponentType } from 'react';

/** One image that holds a grid of square pictures. */
export interface SpriteSheet {
  asset: number;
  columns: number;
  rows: number;
  sidePt: number;
}

export interface SpriteProps {
  sheet: SpriteSheet;
  column: number;
  row: number;
}

/** Shows one picture of a sheet. Showing another in its place loads nothing. */
export type Sprite = ComponentType<SpriteProps>;

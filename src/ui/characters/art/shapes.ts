/** The attributes of an SVG path. Drawings are plain data, so the app and its icons share them. */
export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
}

/** The side of the square that every character is drawn on. */
export const CANVAS = 120;

// Characters keep their own colours in every theme.
export const INK = '#4A3538';
export const WHITE = '#FFFFFF';

const OUTLINE_WIDTH = 2.8;

export const patch = (fill: string, d: string): Shape => ({ d, fill });

export function line(stroke: string, d: string, strokeWidth = OUTLINE_WIDTH): Shape {
  return { d, fill: 'none', stroke, strokeWidth };
}

export function outlined(fill: string, d: string, strokeWidth?: number): Shape {
  return { ...line(INK, d, strokeWidth), fill };
}

/** The outline goes on last, so markings may run right up to it. */
export function marked(fill: string, d: string, ...markings: Shape[]): Shape[] {
  return [patch(fill, d), ...markings, line(INK, d)];
}

export function oval(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

export const placed = (transform: string, shapes: readonly Shape[]): Shape[] =>
  shapes.map((shape) => ({ ...shape, transform }));

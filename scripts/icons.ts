// Renders the app's icons and splash picture from the drawing of Musubi that the app itself uses.
import { chromium } from '@playwright/test';
import path from 'node:path';
import { NORI } from '../src/ui/characters/art/cast/musubi';
import { pose } from '../src/ui/characters/art/pose';
import { CANVAS, INK, line, patch, WHITE, type Shape } from '../src/ui/characters/art/shapes';
import { chromiumOptions } from './chromium';

const PINK = '#F77FA1';

const toPath = ({ d, fill, stroke = 'none', strokeWidth = 0, transform = '' }: Shape) =>
  `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" transform="${transform}"/>`;

const draw = (shapes: readonly Shape[]) => shapes.map(toPath).join('');

const scaled = (scale: number, art: string, down = 0) =>
  `<g transform-origin="center" transform="translate(0 ${down}) scale(${scale})">${art}</g>`;

const MUSUBI = pose('musubi', 'greeting').layers.flat();

const CALENDAR_PAGE = draw([
  patch('#E5628A', 'M6 90h108v6q0 22-22 22h-64q-22 0-22-22z'),
  patch('#FFE9E6', 'M6 28h108v64q0 22-22 22h-64q-22 0-22-22z'),
  patch('#C9365F', 'M6 30q0-20 22-20h64q22 0 22 20z'),
  line(WHITE, 'M36 6v13M84 6v13', 7),
]);

const EMBLEM = CALENDAR_PAGE + scaled(0.88, draw(MUSUBI), 3);

const isDark = (color?: string) => color === INK || color === NORI;

/** Android keeps only a glyph's opacity, so what is dark in the drawing is cut out of it. */
const stencil = ({ fill, stroke, ...shape }: Shape): Shape => ({
  ...shape,
  fill: fill === 'none' ? fill : isDark(fill) ? 'black' : WHITE,
  stroke: isDark(stroke) ? 'black' : 'none',
});

const ground = (color: string) => `<rect width="100%" height="100%" fill="${color}"/>`;

const GLYPH = `<mask id="cut">${draw(MUSUBI.map(stencil))}</mask><g mask="url(#cut)">${ground(WHITE)}</g>`;

// Android may crop an adaptive icon to a circle that is 61% of its side.
const PICTURES = [
  { file: 'assets/icon.png', sidePx: 1024, art: ground(PINK) + scaled(0.86, EMBLEM) },
  { file: 'assets/adaptive-icon.png', sidePx: 1024, art: scaled(0.5, EMBLEM) },
  { file: 'assets/monochrome-icon.png', sidePx: 1024, art: scaled(0.54, GLYPH, -3) },
  { file: 'assets/notification-icon.png', sidePx: 96, art: scaled(1.1, GLYPH, -4) },
  { file: 'assets/splash.png', sidePx: 1024, art: draw(MUSUBI) },
  { file: 'dev/public/splash.png', sidePx: 320, art: draw(MUSUBI) },
  { file: 'dev/public/favicon.png', sidePx: 64, art: scaled(1.04, draw(MUSUBI), -4) },
];

async function main() {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();

  for (const { file, sidePx, art } of PICTURES) {
    await page.setContent(
      `<svg width="${sidePx}" viewBox="0 0 ${CANVAS} ${CANVAS}" stroke-linecap="round" stroke-linejoin="round">${art}</svg>`,
    );
    await page
      .locator('svg')
      .screenshot({ path: path.join(__dirname, '..', file), omitBackground: true });
  }

  await browser.close();
}

void main();

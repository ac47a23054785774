// Renders the foods' pictures onto one sheet, so that a phone decodes a single image for all rows.
import { chromium } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import words from '../src/core/foods/kinds/words.json';
import { chromiumOptions } from './chromium';

const FOLDER = path.join(__dirname, '../assets/food-pictures');
const COLUMNS = 10;
/** Three times the size in a row, for the densest screens. */
const SIDE_PX = 96;

async function main() {
  const art = readFileSync(path.join(FOLDER, 'art.svg'), 'utf8');
  const kinds = ['plate', ...Object.keys({ ...words.dishes, ...words.ingredients })].sort();
  const undrawn = kinds.filter((kind) => !art.includes(`id="${kind}"`));
  if (undrawn.length > 0) throw new Error(`art.svg has no picture of ${undrawn.join(', ')}`);

  const rows = Math.ceil(kinds.length / COLUMNS);
  const cells = kinds.map((kind, place) => {
    const at = `x="${(place % COLUMNS) * SIDE_PX}" y="${Math.floor(place / COLUMNS) * SIDE_PX}"`;
    return `<svg ${at} width="${SIDE_PX}" height="${SIDE_PX}" viewBox="-1 -1 50 50"><use href="#${kind}" filter="url(#rim)"/></svg>`;
  });

  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({
    viewport: { width: COLUMNS * SIDE_PX, height: rows * SIDE_PX },
  });
  await page.setContent(
    `<style>body > svg { position: fixed; inset: 0; width: 100%; height: 100% }</style>${art.replace('</defs>', `</defs>${cells.join('')}`)}`,
  );
  await page.screenshot({ path: path.join(FOLDER, 'sheet.png'), omitBackground: true });
  await browser.close();

  const places = Object.fromEntries(kinds.map((kind, place) => [kind, place]));
  const layout = JSON.stringify({ columns: COLUMNS, rows, places }, null, 2);
  writeFileSync(path.join(FOLDER, 'sheet.json'), `${layout}\n`);
}

void main();

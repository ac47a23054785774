import { Linter } from 'eslint/universal';
import { bundleFaults } from '../../scripts/phone-bundles/bundle-faults';
import patterns from '../../scripts/phone-bundles/pattern-lint-rule';

const BYTECODE = Buffer.from('c61fbc03c103191f', 'hex');
const LIBRARY = '/node_modules/words/index.js';
const { raw } = String;

function faultsWith(modules, bundle = BYTECODE) {
  const all = { '/src/app/app.tsx': 'export const App = (): Element => <></>;', ...modules };
  return bundleFaults(bundle, { sources: Object.keys(all), sourcesContent: Object.values(all) });
}

const lint = (code) =>
  new Linter()
    .verify(code, {
      plugins: { hermes: { rules: { patterns } } },
      rules: { 'hermes/patterns': 'error' },
    })
    .map(({ message }) => message);

test.each([
  [raw`/[a-z0-9]+|[^\P{L}a-z]+/gu`, raw`\P{…}`],
  [raw`/\P{Lu}/iu`, raw`\P{…}`],
  [raw`new RegExp('[^\\P{L}]', 'u')`, raw`\P{…}`],
  [raw`const part = '[^\\P' + '{L}]'`, raw`\P{…}`],
  ['`[^\\\\P{${category}}]`', raw`\P{…}`],
  ['String.raw`[^\\P{L}]`', raw`\P{…}`],
  [raw`/[\p{L}--[a-z]]/gv`, 'v flag'],
  [`RegExp(source, 'gv')`, 'v flag'],
  [`new RegExp(source, isGlobal ? 'gv' : 'u')`, 'v flag'],
  [`new RegExp('(?i:k)cal')`, 'modifiers'],
  [raw`/\p{scx=Common}/u`, 'script extensions'],
  [raw`text.matchAll(/(?<grams>\d+)g/g)`, 'named groups'],
  ['/^(?:(?:a|ab)+)+$/', 'inside another'],
  [`new RegExp('((a|ab){2},?)*')`, 'inside another'],
  ['/(?:a*)*?b/', 'lazily'],
])('%s is refused by ESLint, and in a dependency', (code, cause) => {
  const faults = faultsWith({ [LIBRARY]: `\n${code}` });

  expect(faults).toEqual([expect.stringContaining(cause)]);
  expect(faults[0]).toContain(`${LIBRARY}:2`);
  expect(lint(code)).toEqual([expect.stringContaining(cause)]);
});

test.each([
  raw`/[^\p{L}]|(?:(?![a-z])\p{L})+/gu`,
  raw`/(?<=a)(?<!b)(\d)\1>/d`,
  raw`/(?:\d+(?:\.\d+)?,)+.*?/`,
  '/(?:(?!b).|c)*?b/',
  `log('not a pattern :)+')`,
  raw`// \P{L} is only spoken of.`,
  raw`open('C:\\Program Files')`,
  `new RegExp('v', 'g')`,
])('%s is let through', (code) => {
  expect(faultsWith({ [LIBRARY]: code })).toEqual([]);
  expect(lint(code)).toEqual([]);
});

test.each([
  ['/src/domain/words.ts', raw`const first = <T>(all: T[]) => /[\P{L}]/u as RegExp;`],
  [LIBRARY, raw`/** @flow */ component Word(text: string) { return <A is={/[\P{L}]/u} />; }`],
])('%s is read with its types', (file, code) => {
  expect(faultsWith({ [file]: code })).toEqual([expect.stringContaining(`${file}:1`)]);
});

test('a stand-in is refused', () => {
  expect(faultsWith({ '/dev/browser/clock.ts': '' })).toEqual([
    '/dev/browser/clock.ts is not for phones.',
  ]);
});

test('plain JavaScript is refused', () => {
  expect(faultsWith({}, Buffer.from('var app;'))).toEqual(['It is not Hermes bytecode.']);
});

test('a source map without the code proves nothing, and is refused', () => {
  expect(faultsWith({ '/src/app/app.tsx': '' })).toEqual(['Its source map does not hold the app.']);
});

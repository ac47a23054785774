import sql from 'sql-template-tag';
import { openCatalogue } from '../../../src/core/catalogue/store/open';
import { sqliteFile } from '../../support/sqlite';

const catalogueBytes = (edition) => host.catalogueBytes([], edition);

function phoneWith(existingBytes, shippedBytes = catalogueBytes('new')) {
  const copy = sqliteFile();
  if (existingBytes) copy.write(existingBytes);

  return {
    edition: 'new',
    open: async () => copy.connect('r'),
    copy: jest.fn(async () => copy.write(shippedBytes)),
  };
}

test.each([
  ['no copy', () => null, 1],
  ['an older edition', () => catalogueBytes('old'), 1],
  ['a copy that was cut off', () => catalogueBytes('new').slice(0, 16_384), 1],
  ['a copy that lacks only its last kilobyte', () => catalogueBytes('new').slice(0, -1024), 1],
  ['a current copy', () => catalogueBytes('new'), 0],
])('with %s, the shipped catalogue is what opens', async (_, existing, copies) => {
  const file = phoneWith(existing());

  const catalogue = await openCatalogue(file);

  expect(await catalogue.first(sql`SELECT edition FROM about`)).toEqual({ edition: 'new' });
  expect(file.copy).toHaveBeenCalledTimes(copies);
});

test('a copy that comes out wrong is an error, not a catalogue', async () => {
  await expect(openCatalogue(phoneWith(null, catalogueBytes('old')))).rejects.toThrow(
    'another edition',
  );
});

export const diaryFiles = {
  async 'give values back as they were bound'({ run, expect }) {
    const values = [0, -1, 0.1, 2 ** 40, '', '唐揚げ𠮷', null];

    const rows = await run(async ({ diaryFiles }, values) => {
      const db = await diaryFiles.open('diary.db');
      return Promise.all(values.map((value) => db.execute('SELECT ? AS value', [value])));
    }, values);

    expect(rows).toEqual(values.map((value) => [{ value }]));
  },

  async 'run statements in order, and finish them before closing'({ run, expect }) {
    const outcomes = await run(async ({ diaryFiles }) => {
      const db = await diaryFiles.open('diary.db');
      const calls = [
        'CREATE TABLE meals (kcal)',
        'SELECT * FROM snacks',
        'INSERT INTO meals VALUES (234) RETURNING kcal',
      ].map((sql) => db.execute(sql, []).catch((error) => error.message));

      await db.close();
      return Promise.all(calls);
    });

    expect(outcomes).toEqual([[], expect.stringContaining('no such table'), [{ kcal: 234 }]]);
  },

  async 'are copied, renamed and removed, and listed without the catalogue'({ run, expect }) {
    const found = await run(async ({ diaryFiles, catalogueFile }) => {
      await catalogueFile.copy();
      const db = await diaryFiles.open('diary.db');
      await db.execute('CREATE TABLE meals AS SELECT 234 AS kcal', []);
      await db.execute('VACUUM INTO ?', [diaryFiles.pathOf('diary-copy.db')]);
      await db.close();

      await diaryFiles.rename('diary-copy.db', 'diary-kept.db');
      await diaryFiles.remove('diary.db');
      await diaryFiles.remove('diary-missing.db');

      const kept = await diaryFiles.open('diary-kept.db');
      return [await diaryFiles.list(), await kept.execute('SELECT kcal FROM meals', [])];
    });

    expect(found).toEqual([['diary-kept.db'], [{ kcal: 234 }]]);
  },
};

export const catalogueFile = {
  async 'is of the shipped edition, however often it is copied'({ run, expect }) {
    const { edition, rows } = await run(async ({ catalogueFile: { edition, copy, open } }) => {
      await copy();
      await copy();
      return { edition, rows: await (await open()).execute('SELECT edition FROM about', []) };
    });

    expect(rows).toEqual([{ edition }]);
  },
};

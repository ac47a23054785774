export const files = {
  async 'are read in any part once picked'({ run, expect, offerFile }) {
    await offerFile({ name: '食事 1月.csv', bytes: [1, 2, 3, 4, 5] });

    const picked = await run(async ({ files }) => {
      const { name, sizeBytes, read } = await files.pick();
      const parts = [await read(3, 10), await read(0, 2), await read(5, 1)];
      return { name, sizeBytes, parts: parts.map((bytes) => [...bytes]) };
    });

    expect(picked).toEqual({ name: '食事 1月.csv', sizeBytes: 5, parts: [[4, 5], [1, 2], []] });
  },

  async 'give nothing when the user cancels'({ run, expect, offerFile }) {
    await offerFile(null);

    expect(await run(({ files }) => files.pick())).toBeNull();
  },

  async 'are shared whole, or not at all'({ run, expect, sharedFile }) {
    const failure = await run(async ({ files }) => {
      const share = (write) => files.share({ name: 'diary.csv', mimeType: 'text/csv', write });

      const error = await share(async (append) => {
        await append(Uint8Array.of(9, 9, 9, 9));
        throw new Error('Cut short');
      }).catch((error) => error);

      await share(async (append) => {
        await append(Uint8Array.of(1));
        await append(Uint8Array.of(0, 2, 3, 0).subarray(1, 3));
      });
      return error.message;
    });

    expect(failure).toBe('Cut short');
    expect(await sharedFile()).toMatchObject({ name: 'diary.csv', bytes: Uint8Array.of(1, 2, 3) });
  },
};

export const sharePdf = {
  async 'hands the page on under its name, and keeps no other copy'({ run, expect, awaitPdf }) {
    const printed = await awaitPdf();
    await run(({ sharePdf }) =>
      sharePdf({ name: 'report', html: '<h1>食事の記録</h1>', marginPt: 40 }),
    );

    expect(await printed()).toEqual({
      name: 'report.pdf',
      html: '<h1>食事の記録</h1>',
      leftovers: 0,
    });
  },
};

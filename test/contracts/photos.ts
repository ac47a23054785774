const LARGE = { width: 3024, height: 4032 };
const SMALL = { width: 640, height: 480 };

async function pickSizes({ photoPicker }, [source, limit]) {
  const photos = await photoPicker.pick(source, limit, '2027-01-07');
  return photos === 'denied'
    ? photos
    : photos.map((photo) => photo && { width: photo.width, height: photo.height });
}

export const photoPicker = {
  async 'shrinks large pictures only, and keeps to its limit'({ run, expect, offerPictures }) {
    await offerPictures([LARGE, SMALL, SMALL]);

    expect(await run(pickSizes, ['library', 2])).toEqual([{ width: 960, height: 1280 }, SMALL]);
  },

  async 'gives nothing when the user cancels, then or later'({ run, expect, offerPictures }) {
    await offerPictures([]);

    expect(await run(pickSizes, ['camera', 1])).toEqual([]);
    expect(await run(({ photoPicker }) => photoPicker.takeInterrupted())).toBeNull();
  },

  async 'marks what is no picture, and keeps the one picked with it'({
    run,
    expect,
    offerPictures,
  }) {
    await offerPictures([null, SMALL]);

    expect(await run(pickSizes, ['library', 2])).toEqual([null, SMALL]);
  },

  async 'needs permission for the camera only'({ run, expect, offerPictures, denyCamera }) {
    await offerPictures([SMALL]);
    await denyCamera();

    expect(await run(pickSizes, ['camera', 1])).toBe('denied');
    expect(await run(pickSizes, ['library', 1])).toEqual([SMALL]);
  },
};

export const photoFiles = {
  async 'hold what was written last'({ run, expect }) {
    const found = await run(async ({ photoFiles: { write, list, read, locate } }) => {
      await write('lunch.jpg', Uint8Array.of(9, 9, 9));
      await write('lunch.jpg', Uint8Array.of(0, 1, 2).subarray(1));
      return [await list(), [...(await read('lunch.jpg'))], await locate('lunch.jpg')];
    });

    expect(found).toEqual([['lunch.jpg'], [1, 2], expect.stringMatching(/^(file|blob):/)]);
  },

  async 'may be missing'({ run, expect }) {
    const found = await run(async ({ photoFiles: { write, list, read, locate, remove } }) => {
      const atFirst = await list();
      await write('lunch.jpg', Uint8Array.of(1));
      await remove('lunch.jpg');
      await remove('lunch.jpg');
      return [atFirst, await list(), await read('lunch.jpg'), await locate('lunch.jpg')];
    });

    expect(found).toEqual([[], [], null, null]);
  },
};

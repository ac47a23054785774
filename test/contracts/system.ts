export const secrets = {
  async 'are replaced and removed, each apart from the other'({ run, expect }) {
    const values = await run(async ({ secrets: { read, write, remove } }) => {
      await remove('passcode');
      await write('passcode', 'hash');
      await write('purchaseKey', 'old');
      await write('purchaseKey', 'new');

      const passcode = await read('passcode');
      await remove('passcode');
      return [passcode, await read('passcode'), await read('purchaseKey')];
    });

    expect(values).toEqual(['hash', null, 'new']);
  },
};

export const cryptography = {
  async 'hashes just the bytes that it is given'({ run, expect }) {
    const digest = await run(async ({ sha256 }) => [
      ...(await sha256(new TextEncoder().encode('-abc-').subarray(1, 4))),
    ]);

    expect(Buffer.from(digest).toString('hex')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  },
};

export const biometrics = {
  async 'recognise the owner and nobody else'({ run, expect, showFace }) {
    for (const isOwner of [true, false]) {
      await showFace(isOwner);

      expect(
        await run(({ biometrics }) => biometrics.recognize({ prompt: 'Unlock', cancel: 'Cancel' })),
      ).toBe(isOwner);
    }
  },
};

export const connectivity = {
  async 'is told at once and at each change, until stopped'({
    run,
    expect,
    setOnline,
    eventually,
  }) {
    await run(async ({ connectivity }) => {
      globalThis.told = { kept: [], stopped: [] };
      connectivity.watch((isOnline) => told.kept.push(isOnline));
      connectivity.watch((isOnline) => told.stopped.push(isOnline))();
    });
    await setOnline(false);

    await eventually(async () =>
      expect(await run(() => told)).toEqual({ kept: [true, false], stopped: [true] }),
    );
  },
};

export const notifications = {
  async 'come as last planned, and a tap names the day and period'({
    run,
    expect,
    tapNextNotification,
  }) {
    await run(async ({ notifications, clock }) => {
      const alert = (title, periodId) => ({
        title,
        body: '',
        at: new Date(clock.now().getTime() + periodId * 1000),
        dayPeriod: { periodId, date: '2027-01-07' },
      });

      globalThis.tapped = [];
      notifications.onTap((dayPeriod) => tapped.push(dayPeriod));
      await notifications.schedule([alert('Breakfast', 1), alert('Dinner', 3)]);
      await notifications.schedule([alert('夕食', 3)]);
    });

    expect(await tapNextNotification()).toBe('夕食');
    expect(await run(() => tapped)).toEqual([{ periodId: 3, date: '2027-01-07' }]);
  },
};

import { scratchBackend } from '../../../scripts/scratch-backend';
import { test as base } from './diary';

/** Adds a real server on a database of its own. */
export const test = base.extend({
  backend: async ({ app }, use) => {
    const backend = await scratchBackend();
    const { url } = await backend.serve();

    await use({ ...backend, url, openApp: () => app.open(undefined, `&sample=1&backend=${url}`) });
    await backend.remove();
  },
});

export { expect } from './diary';

import { Presets, SingleBar } from 'cli-progress';

const megabytes = (bytes: number) => (bytes / 1e6).toFixed(1);

/** A bar on a terminal, and a line every few seconds in a log. It appears with the first bytes. */
export function createProgressBar() {
  const options = { format: '  {bar} {amount} MB', noTTYOutput: true, notTTYSchedule: 5000 };
  const bar = new SingleBar(options, Presets.shades_classic);

  return {
    show: (bytes: number, totalBytes: number | null) => {
      const amount = megabytes(bytes) + (totalBytes ? ` of ${megabytes(totalBytes)}` : '');

      if (bar.isActive) bar.update(bytes, { amount });
      else bar.start(totalBytes ?? Infinity, bytes, { amount });
    },
    stop: () => bar.stop(),
  };
}

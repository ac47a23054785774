const { default: Sequencer } = require('@jest/test-sequencer');
const { union } = require('es-toolkit');

/** Short files that run long: they try a fault at every step, or start servers and wait for them. */
const SLOWEST = [/faults\.node\.test/, /test.server/];

/**
 * Until it has timed them, Jest starts the largest files first. A slow one that started late would
 * leave the other workers idle at the end.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests);
    const slowest = SLOWEST.flatMap((pattern) => sorted.filter(({ path }) => pattern.test(path)));

    return union(slowest, sorted);
  }
};

// Jest's `expect` and `jest.fn` need Node's modules. Vitest's have the same matchers, and need none.
import {
  chai,
  GLOBAL_EXPECT,
  JestAsymmetricMatchers,
  JestChaiExpect,
  JestExtend,
} from '@vitest/expect';

chai.use(JestExtend);
chai.use(JestChaiExpect);
chai.use(JestAsymmetricMatchers);
chai.config.truncateThreshold = 2000;

export const { expect } = chai;
globalThis[GLOBAL_EXPECT] = expect;

import fc from 'fast-check';

// A fixed seed makes every run of the property tests try the same cases.
fc.configureGlobal({ seed: 20270107, numRuns: 300 });

// A fixed seed makes every run of the property tests try the same cases.
require('fast-check').configureGlobal({ seed: 20270107, numRuns: 300 });

const PLACEHOLDER = /%[sdifjop]/g;

function titleFor(template, values) {
  const left = [...values];
  const spelled = (value) => (typeof value === 'object' ? JSON.stringify(value) : String(value));
  return template.replace(PLACEHOLDER, () => spelled(left.shift()));
}

const withEach = (declare) =>
  Object.assign(declare, {
    each: (rows) => (template, body) => {
      if (rows.length === 0) throw new Error(`"${template}" has no cases.`);

      for (const values of rows.every(Array.isArray) ? rows : rows.map((row) => [row])) {
        declare(titleFor(template, values), () => body(...values));
      }
    },
  });

const groupNamed = (title) => ({
  title,
  beforeAll: [],
  beforeEach: [],
  afterEach: [],
  afterAll: [],
});

/** Loads a test file with Jest's globals for declaring tests. Each comes with the groups around it. */
export function collectTests(loadFile) {
  const tests = [];
  let groups = [groupNamed('')];

  const test = withEach((name, body) => {
    const title = [...groups.slice(1).map((group) => group.title), name].join(' › ');
    tests.push({ index: tests.length, title, body, groups });
  });

  const describe = withEach((title, declareTests) => {
    groups = [...groups, groupNamed(title)];
    declareTests();
    groups = groups.slice(0, -1);
  });

  Object.assign(globalThis, { describe, test, it: test });
  for (const moment of ['beforeAll', 'beforeEach', 'afterEach', 'afterAll']) {
    globalThis[moment] = (hook) => groups.at(-1)[moment].push(hook);
  }

  loadFile();
  if (tests.length === 0) throw new Error('The file has no tests.');
  return tests;
}

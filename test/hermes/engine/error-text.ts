/** An error's message and the calls that led to it. */
export function errorText(error) {
  const frames = String(error?.stack)
    .split('\n')
    .filter((line) => /^\s+at .*bundle\.js/.test(line));
  return [String(error), ...frames].join('\n');
}

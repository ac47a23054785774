type Plain = string | ((typed: string, ...groups: string[]) => string);

export type Respelling = readonly [typed: RegExp, plain: Plain];

// The branches are alike, but TypeScript picks an overload of `replace` for only one type at a time.
export const respell = (text: string, [typed, plain]: Respelling) =>
  typeof plain === 'string' ? text.replace(typed, plain) : text.replace(typed, plain);

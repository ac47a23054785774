import { parseSync, types } from '@babel/core';
import { refusalsOf } from './refused-patterns';

const SCRIPT = /\.[cm]?[jt]sx?$/;

function textOf(node: types.Node): string {
  if (types.isRegExpLiteral(node)) return node.pattern;
  if (types.isTemplateElement(node)) return node.value.raw;
  return types.isStringLiteral(node) ? node.value : '';
}

function flagsOf(node: types.Node): string {
  if (types.isRegExpLiteral(node)) return node.flags;

  const isCall = types.isCallExpression(node) || types.isNewExpression(node);
  if (!isCall || !types.isIdentifier(node.callee, { name: 'RegExp' })) return '';

  let flags = '';
  types.traverseFast(node.arguments[1], (part) => {
    flags += textOf(part);
  });
  return flags;
}

/** Each place in a module with a regular expression that Hermes gets wrong, and the reason. */
export function patternFaults(filename: string, code: string): string[] {
  if (!SCRIPT.test(filename)) return [];
  const faults: string[] = [];

  types.traverseFast(parseSync(code, { filename }), (node) => {
    for (const reason of refusalsOf(textOf(node), flagsOf(node))) {
      faults.push(`${filename}:${String(node.loc?.start.line)}: ${reason}`);
    }
  });
  return faults;
}

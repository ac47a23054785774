import { pass } from './phone/time';
import { root, send, viewsIn } from './phone/views';

const PATIENCE_MS = 5000;
const GLANCE_MS = 100;
/** Long enough that the next tap is not the rest of a double tap. */
export const PAUSE_MS = 400;

const isHidden = ({ props }) =>
  props.accessibilityElementsHidden || props.display === 'none' || props.activityState === 0;

const isText = ({ type }) => type === 'RCTText';

export function roleOf(view) {
  if (view.type.includes('TextInput')) return 'textbox';
  return view.props.role ?? view.props.accessibilityRole ?? (isText(view) ? 'text' : undefined);
}

export const textOf = ({ type, props, children }) =>
  props.text ??
  children
    .map(textOf)
    .filter(Boolean)
    .join(type.endsWith('Text') ? '' : ' ');

export const nameOf = (view) => view.props.accessibilityLabel ?? textOf(view);

export function shown() {
  const stacks = viewsIn(root).filter(({ type }) => type === 'RNSScreenStack');
  const covered = stacks.flatMap(({ children }) => children.slice(0, -1));

  return viewsIn(root, (view) => isHidden(view) || covered.includes(view));
}

const all = (role) => shown().filter(role === 'text' ? isText : (view) => roleOf(view) === role);

/** The screen as a screen reader meets it, a line for each control and each text. */
const readScreen = () =>
  shown()
    .filter(roleOf)
    .map((view) => `${roleOf(view)}: ${nameOf(view)}`);

export async function waitFor(role, name, find) {
  for (let waitedMs = 0; waitedMs < PATIENCE_MS; waitedMs += GLANCE_MS) {
    const view = find();
    if (view) return view;
    await pass(GLANCE_MS);
  }
  throw new Error(`No ${role} is named ${name}. The screen has:\n${readScreen().join('\n')}`);
}

/** Waits for a view with that role, or `text`. A string is its whole name. */
export function see(role, name, read = nameOf) {
  const isNamed = (view) => (name.test ? name.test(read(view)) : name === read(view));

  return waitFor(role, name, () => all(role).find(isNamed));
}

/** Each action and what appeared after it, for the two engines to agree on. */
export const observations = [];
let lastRead = [];

async function watchAfter(action) {
  await pass(PAUSE_MS);
  const lines = readScreen();

  observations.push(`> ${action}`, ...lines.filter((line) => !lastRead.includes(line)));
  lastRead = lines;
}

/** There is no layout, so every touch is on the same spot. */
function sendTouch(name, view, timeStamp = Date.now()) {
  const touch = { identifier: 0, target: view.tag, pageX: 1, pageY: 1, timeStamp };
  const touches = name === 'TouchStart' ? [touch] : [];

  send(view, name, { ...touch, changedTouches: [touch], touches }, 'discrete');
}

export const land = (view, timeStamp?) => sendTouch('TouchStart', view, timeStamp);
export const lift = (view, timeStamp?) => sendTouch('TouchEnd', view, timeStamp);

function touchAt(timeStamp, view) {
  land(view, timeStamp);
  lift(view, timeStamp);
}

export async function tap(name, role = 'button') {
  const view = await see(role, name);

  touchAt(Date.now(), view);
  await watchAfter(`tap ${nameOf(view)}`);
}

/** Taps 120 ms apart, of which a busy app hears much later. */
export async function tapQuickly(...names) {
  const startMs = Date.now();

  for (const [index, name] of names.entries()) {
    touchAt(startMs + 120 * index, await see('button', name));
    await watchAfter(`tap ${name} quickly`);
  }
}

export const choose = (name) => tap(name, 'radio');

/** iOS has no role for a tab, so its name says that it is one. */
export const openTab = (name) => tap(new RegExp(`^${name}, (tab|タブ)`));

export const replaceText = (field, text) =>
  send(field, 'Change', { text, eventCount: field.props.mostRecentEventCount + 1 }, 'discrete');

/** Replaces the field's text, a character at a time. */
export async function type(label, text) {
  let typed = '';

  for (const character of text) {
    const field = await see('textbox', label);

    typed += character;
    replaceText(field, typed);
    await watchAfter(`type ${typed} in ${nameOf(field)}`);
  }
}

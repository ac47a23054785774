export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const ROW_HEIGHT = 56;
const PRIORITY = { default: 0, discrete: 1, continuous: 2, idle: 3 };

/** What React last committed. A view is `{ type, props, children }`. */
export const root = { type: 'Root', props: {}, children: [] };

let handleEvent;
let priority = PRIORITY.default;
const laidOut = new Set();

/** Those below the view, in reading order. */
export function viewsIn(view, isSkipped = () => false, found = []) {
  for (const child of view.children) {
    if (isSkipped(child)) continue;
    found.push(child);
    viewsIn(child, isSkipped, found);
  }
  return found;
}

/** Sends the view an event as the system would. What a finger does is `discrete`. */
export function send(view, name, details = {}, urgency = 'default') {
  priority = PRIORITY[urgency];
  handleEvent(view.handle, `top${name}`, { target: view.tag, ...details });
  priority = PRIORITY.default;
}

/** There is no layout: a view has its own size, or fills the window, or is one row of it. */
export function frameOf({ props: { width, height, flex, flexGrow } }) {
  const room = flex || flexGrow ? WINDOW.height : ROW_HEIGHT;

  return {
    x: 0,
    y: 0,
    width: Number.isFinite(width) ? width : WINDOW.width,
    height: Number.isFinite(height) ? height : room,
  };
}

function layOutNewViews() {
  for (const view of viewsIn(root).filter(({ tag }) => !laidOut.has(tag))) {
    laidOut.add(view.tag);
    if (view.props.onLayout) send(view, 'Layout', { layout: frameOf(view) });
    if (view.type === 'RNCSafeAreaProvider') {
      const insets = { top: 47, right: 0, bottom: 34, left: 0 };
      send(view, 'InsetsChange', { insets, frame: frameOf(view) });
    }
  }
}

/** Nothing in it is enumerable, because Reanimated copies a view and a phone's is opaque. */
const clone = ({ tag, type, handle, props }, changes, children) =>
  Object.create(Object.prototype, {
    tag: { value: tag },
    type: { value: type },
    handle: { value: handle },
    props: { value: { ...props, ...changes } },
    children: { value: children },
  });

// The native half of React Native's renderer.
globalThis.nativeFabricUIManager = {
  createNode: (tag, type, _, props, handle) => clone({ tag, type, handle }, props, []),
  cloneNodeWithNewProps: (view, changes) => clone(view, changes, [...view.children]),
  cloneNodeWithNewChildren: (view) => clone(view, {}, []),
  cloneNodeWithNewChildrenAndProps: (view, changes) => clone(view, changes, []),
  appendChild: (parent, child) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (children, child) => children.push(child),
  completeRoot(_, children) {
    root.children = children;
    setTimeout(layOutNewViews);
  },

  registerEventHandler: (handler) => (handleEvent = handler),
  unstable_getCurrentEventPriority: () => priority,
  unstable_DiscreteEventPriority: PRIORITY.discrete,
  unstable_ContinuousEventPriority: PRIORITY.continuous,
  unstable_IdleEventPriority: PRIORITY.idle,

  findShadowNodeByTag_DEPRECATED: (tag) => viewsIn(root).find((view) => view.tag === tag),
  dispatchCommand: () => undefined,
  sendAccessibilityEvent: () => undefined,
  setIsJSResponder: () => undefined,
};

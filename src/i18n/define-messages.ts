/** English sets the shape, so a missing or extra Japanese message fails the type check. */
export const defineMessages = <Shape>(messages: { en: Shape; ja: NoInfer<Shape> }) => messages;

// Hermes has the encoder and Expo adds the decoder, for UTF-8 only. React Native's types lack both.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}

// eslint-disable-next-line no-var -- @exodus/bytes takes its type from `globalThis`, where only a `var` appears.
declare var TextDecoder: new (encoding?: string) => {
  decode(bytes?: Uint8Array, options?: { stream: boolean }): string;
};

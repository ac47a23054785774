// Hermes has the encoder and Expo adds the decoder, for UTF-8 only. React Native's types lack both.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare class TextDecoder {
  decode(bytes: Uint8Array): string;
}

export interface Biometrics {
  /** What the device can check now, if anything. Android does not tell which sensor it will use. */
  kind(): Promise<'faceId' | 'touchId' | 'fingerprintOrFace' | null>;
  /** Whether the user was recognised. The device's own passcode is never accepted instead. */
  recognize(words: { prompt: string; cancel: string }): Promise<boolean>;
}

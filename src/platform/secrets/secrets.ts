type SecretName = 'passcode' | 'purchaseKey';

/** The keychain: what must never be in the diary or a backup. A failure rejects. */
export interface Secrets {
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}

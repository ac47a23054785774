import type { Biometrics } from '../../src/platform/biometrics/biometrics';

export const pageBiometrics: Biometrics = {
  kind: () => Promise.resolve('faceId'),
  recognize: ({ prompt }) =>
    Promise.resolve(confirm(`${prompt}\n\nA phone would use Face ID here. OK recognises you.`)),
};

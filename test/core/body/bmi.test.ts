import fc from 'fast-check';
import { bandOf, bmiOf, lowestHealthyWeightKg } from '../../../src/core/body/bmi';
import { tenths } from '../../support/examples';

test.each([
  [47.2, 18.4, 'under'],
  [47.3, 18.5, 'healthy'],
  [63.8, 24.9, 'healthy'],
  [64, 25, 'over'],
  [76.6, 29.9, 'over'],
  [76.8, 30, 'wellOver'],
])('%d kg at 160 cm is BMI %d, %s', (weightKg, bmi, band) => {
  expect(bmiOf(weightKg, 160)).toBe(bmi);
  expect(bandOf(bmi)).toBe(band);
});

test('the lowest healthy weight is the first tenth of a kilo at BMI 18.5', () => {
  fc.assert(
    fc.property(tenths(100, 250), (heightCm) => {
      const margin = lowestHealthyWeightKg(heightCm) - 18.5 * (heightCm / 100) ** 2;

      expect(margin).toBeGreaterThan(-1e-6);
      expect(margin).toBeLessThan(0.1);
    }),
  );
});

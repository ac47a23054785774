// Labels that say how sure a portion is. The catalogue's build writes them, and the app reads them.
import type { Localized } from '../text/language';

const ESTIMATED: Localized = { ja: '目安', en: 'estimated' };

/** Marks a size that the product's own source does not give. */
export const estimatedLabel = ({ ja, en }: Localized): Localized => ({
  ja: `${ja}（${ESTIMATED.ja}）`.replace('）（', '・'),
  en: `${en}, ${ESTIMATED.en}`,
});

export const isEstimatedLabel = (label: string) =>
  label.includes(ESTIMATED.ja) || label.includes(ESTIMATED.en);

/** The amount that a source gives its figures for when it knows no serving. */
export const isBasisLabel = (label: string) => label === '100 g' || label === '100 ml';

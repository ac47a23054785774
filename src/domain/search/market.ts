import type { Language } from '../language';

/** Where a food is sold or eaten. */
export type Market = 'jp' | 'us';

export const MARKET_OF: Record<Language, Market> = { ja: 'jp', en: 'us' };

import type { Language } from '../text/language';

export const MARKETS = ['jp', 'us'] as const;

/** Where a food is sold or eaten. */
export type Market = (typeof MARKETS)[number];

export const MARKET_OF: Record<Language, Market> = { ja: 'jp', en: 'us' };

const JAPAN_OFFSET_MINUTES = -540;

/** Whoever lives on Japan's time eats from its menus, whatever their language. */
export const homeMarket = (language: Language, now: Date): Market =>
  now.getTimezoneOffset() === JAPAN_OFFSET_MINUTES ? 'jp' : MARKET_OF[language];

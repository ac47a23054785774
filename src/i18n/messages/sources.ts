import { defineMessages } from '../define-messages';

export const sources = defineMessages({ en: {}, ja: {} });

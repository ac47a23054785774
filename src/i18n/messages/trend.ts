import { defineMessages } from '../define-messages';

export const trend = defineMessages({ en: {}, ja: {} });

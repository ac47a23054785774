import { defineMessages } from '../define-messages';

export const transfer = defineMessages({ en: {}, ja: {} });

import { defineMessages } from '../define-messages';

export const memo = defineMessages({ en: {}, ja: {} });

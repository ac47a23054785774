import { defineMessages } from '../define-messages';

export const lock = defineMessages({ en: {}, ja: {} });

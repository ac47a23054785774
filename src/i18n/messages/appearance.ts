import { defineMessages } from '../define-messages';

export const appearance = defineMessages({ en: {}, ja: {} });

import { defineMessages } from '../define-messages';

export const pastSearch = defineMessages({ en: {}, ja: {} });

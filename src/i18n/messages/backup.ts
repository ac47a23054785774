import { defineMessages } from '../define-messages';

export const backup = defineMessages({ en: {}, ja: {} });

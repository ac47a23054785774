import { defineMessages } from '../define-messages';

export const lookup = defineMessages({ en: {}, ja: {} });

import { defineMessages } from '../define-messages';

export const meals = defineMessages({ en: {}, ja: {} });

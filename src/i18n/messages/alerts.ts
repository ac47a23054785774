import { defineMessages } from '../define-messages';

export const alerts = defineMessages({ en: {}, ja: {} });

import { defineMessages } from '../define-messages';

export const graphs = defineMessages({ en: {}, ja: {} });

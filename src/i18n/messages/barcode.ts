import { defineMessages } from '../define-messages';

export const barcode = defineMessages({ en: {}, ja: {} });

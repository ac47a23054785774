import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { parseBarcode } from '../../src/core/foods/barcode';
import { LANGUAGES, type Language } from '../../src/core/text/language';
import { rateLimit, type RouteOptions } from '../rate-limit';
import { recordsByBarcode } from './barcode';
import { searchRecords } from './search';

const MAX_QUERY_LENGTH = 200;

const querystring = z.object({
  q: z.string().trim().min(1).max(MAX_QUERY_LENGTH),
  lang: z.enum(LANGUAGES).optional(),
});

const languageOf = (query: string): Language =>
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u.test(query) ? 'ja' : 'en';

export const foodRoutes: FastifyPluginCallbackZod<RouteOptions> = (app, options) => {
  app.addHook('onRequest', rateLimit('foods', options));

  app.get('/foods/search', { schema: { querystring } }, async ({ query: { q, lang } }, reply) => {
    const language = lang ?? languageOf(q);
    const barcode = parseBarcode(q);
    if (barcode) return recordsByBarcode(options.pool, barcode, language);

    const json = await searchRecords(options.pool, q, language);
    return reply.type('application/json').send(json);
  });
};

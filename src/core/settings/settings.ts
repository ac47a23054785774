import { z } from 'zod';
import { CHARACTER_NAMES, DEFAULT_CHARACTER, themeChoiceSchema } from '../appearance/appearance';
import { graphViewSchema } from '../graphs/view';
import { lockDesignSchema } from '../lock/design';
import { LANGUAGE_CHOICES } from '../text/language';

/** A setting that was never saved takes its default. */
export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_CHOICES).catch('device'),
  theme: themeChoiceSchema,
  character: z.enum(CHARACTER_NAMES).catch(DEFAULT_CHARACTER),
  lockDesign: lockDesignSchema,
  graphView: graphViewSchema,
  lastBackupOn: z.iso.date().nullable().catch(null),
  lookupRefusedAtMs: z.number().catch(0),
});

export type Settings = z.infer<typeof settingsSchema>;

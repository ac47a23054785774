import { z } from 'zod';
import { graphViewSchema } from './graphs/view';
import { LANGUAGE_CHOICES } from './language';

/** A setting that was never saved takes its default. */
export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_CHOICES).catch('device'),
  graphView: graphViewSchema,
  lastBackupOn: z.iso.date().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

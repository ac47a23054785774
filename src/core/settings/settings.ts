import { z } from 'zod';
import { CHARACTER_NAMES, DEFAULT_CHARACTER, themeChoiceSchema } from '../appearance/appearance';
import { graphViewSchema } from '../graphs/view';
import { lockDesignSchema } from '../lock/design';
import { nutritionChoicesSchema } from '../nutrition/choices';
import { LANGUAGE_CHOICES } from '../text/language';
import { DAWN_MIN, MIDNIGHT } from '../time/diary-time';
import { unitsSchema } from '../units/units';

/** A setting that was never saved takes its default. */
export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_CHOICES).catch('device'),
  units: unitsSchema,
  followsCycle: z.boolean().catch(false),
  calendarMeasureId: z.string().nullable().catch(null),
  theme: themeChoiceSchema,
  character: z.enum(CHARACTER_NAMES).catch(DEFAULT_CHARACTER),
  lockDesign: lockDesignSchema,
  graphView: graphViewSchema,
  nutrition: nutritionChoicesSchema,
  dayEndMin: z.int().min(MIDNIGHT).max(DAWN_MIN).catch(MIDNIGHT),
  /** The last today that was not in doubt. */
  lastOpenedOn: z.iso.date().nullable().catch(null),
  lastBackupOn: z.iso.date().nullable().catch(null),
  lookupRefusedAtMs: z.number().catch(0),
});

export type Settings = z.infer<typeof settingsSchema>;

import { readHabits } from '../../src/core/entries/habit-store';
import { openPantry } from '../../src/core/offers/open-pantry-store';
import { readOwnFoods } from '../../src/core/own-foods/store/own-foods';

/** What Add Food would find in this diary and catalogue, in Japan. */
export const pantryOf = async (diary, catalogue, language = 'ja') =>
  openPantry({
    diary,
    catalogue,
    language,
    home: 'jp',
    own: await readOwnFoods(diary, language === 'ja' ? '1人前' : '1 serving'),
    habits: await readHabits(diary),
  });

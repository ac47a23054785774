import type { MemoIconName } from '../../src/core/memos/memo';
import type { Localized } from '../../src/core/text/language';

type Note = Localized & { icons: readonly MemoIconName[] };

/** For the day of the week on which the menus have ramen for dinner. */
const NIGHTS_OUT: readonly Note[] = [
  {
    icons: ['eatingOut', 'drinks'],
    ja: '仕事帰りに友だちとラーメン。餃子とビールも頼んで、たくさん笑った。',
    en: 'Ramen with a friend after work. We had gyoza and beer too, and laughed a lot.',
  },
  {
    icons: ['party', 'drinks', 'happy'],
    ja: '同僚の誕生日会。みんなで歌って、締めはいつものラーメン屋さん。次は唐揚げも食べてみたい。',
    en: 'A colleague’s birthday. We all sang, then ended up at the usual ramen shop. Next time I want to try the fried chicken.',
  },
  {
    icons: ['eatingOut'],
    ja: '駅前に新しいお店ができていた。スープがやさしい味。',
    en: 'A new place has opened by the station. Such a gentle broth.',
  },
];

const OTHER_DAYS: readonly Note[] = [
  {
    icons: ['sweets', 'happy'],
    ja: '喫茶店でかためのプリン。ゆっくり味わえて満足！',
    en: 'A proper firm pudding at the café. Took my time over every spoonful!',
  },
  { icons: ['bowel', 'sleep'], ja: '', en: '' },
  {
    icons: ['travel'],
    ja: '日帰りで湖へ。雲が晴れて、富士山がきれいに見えた。',
    en: 'A day trip to the lake. The clouds lifted and there was Mount Fuji.',
  },
  {
    icons: ['period', 'medicine'],
    ja: '少し頭が痛い。あたたかくして早めに寝る。',
    en: 'A slight headache. Keeping warm and going to bed early.',
  },
  {
    icons: [],
    ja: '去年のスカートが楽にはけた。このペースで続けよう。',
    en: 'Last year’s skirt fits comfortably. This pace suits me.',
  },
];

/** Two days a week have a memo. */
export function noteOn(daysAgo: number): Note | undefined {
  const notes = { 1: OTHER_DAYS, 4: NIGHTS_OUT }[daysAgo % 7];
  return notes?.[Math.floor(daysAgo / 7) % notes.length];
}

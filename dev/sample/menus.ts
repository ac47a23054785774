import type { Swatch } from '../../src/core/appearance/swatches';
import type { Food } from '../../src/core/foods/food';
import type { Meal } from '../../src/core/periods/period';
import type { Localized } from '../../src/core/text/language';

export const GROUPS = {
  out: { name: { ja: '外食', en: 'Eating out' }, color: 'sky' },
  sweets: { name: { ja: 'おやつ', en: 'Sweets' }, color: 'yellow' },
} satisfies Record<string, { name: Localized; color: Swatch }>;

export interface Menu {
  /** Each is searched for, and the first result is eaten. */
  dishes: readonly string[];
  group?: keyof typeof GROUPS;
}

/** What is eaten for each dish. */
export type Dishes = ReadonlyMap<string, readonly Food[]>;

/** The lists differ in length, so that going round them gives a long run of different days. */
export const MENUS: Record<Meal, readonly Menu[]> = {
  breakfast: [
    { dishes: ['ごはん', '納豆', 'みそ汁'] },
    { dishes: ['食パン', 'ゆで卵', 'ヨーグルト', 'コーヒー'] },
    { dishes: ['グラノーラ', 'ヨーグルト', 'バナナ'] },
  ],
  lunch: [
    { dishes: ['おにぎり', 'サラダチキン', '豚汁'] },
    { dishes: ['海鮮丼', '緑茶'], group: 'out' },
    { dishes: ['ざるそば', '枝豆'] },
    { dishes: ['サンドイッチ', 'トマト', '紅茶'] },
    { dishes: ['きつねうどん', 'みかん'] },
  ],
  snack: [
    { dishes: ['みかん', '緑茶'] },
    { dishes: ['プリン', '紅茶'], group: 'sweets' },
    { dishes: ['カフェオレ'] },
    { dishes: ['ようかん', '緑茶'], group: 'sweets' },
  ],
  dinner: [
    { dishes: ['ごはん', '焼き鮭', 'かぼちゃの煮物', 'みそ汁'] },
    { dishes: ['カレーライス', 'トマト', '麦茶'] },
    { dishes: ['ごはん', '冷奴', '刺身', 'みそ汁'] },
    { dishes: ['ごはん', '肉じゃが', 'トマト', '麦茶'] },
    { dishes: ['ラーメン', '餃子', 'ビール'], group: 'out' },
    { dishes: ['ごはん', '野菜炒め', 'みそ汁', '麦茶'] },
    { dishes: ['ごはん', 'さばの味噌煮', 'ブロッコリー', '麦茶'] },
  ],
};

export const MENU_QUERIES = Object.values(MENUS).flatMap((menus) =>
  menus.flatMap(({ dishes }) => dishes),
);

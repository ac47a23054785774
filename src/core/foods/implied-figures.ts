// A label gives four nutrients, yet some of the others follow from those or from what the food is.
// They are worked out whenever a total is made and never stored, so they hold for any entry.
import { netCarbOf, type NutrientKey, type Nutrients } from '../nutrients/nutrients';
import { isNamedAlcoholFree } from './kinds/food-kind';

const WATER_OR_SPIRIT =
  /^(お?水|白湯|ジン|ラム酒)$|(天然水|炭酸水|ミネラルウォーター|焼酎|泡盛|ウ[イィ]スキー|ウ[オォ]ッカ|ブランデー|テキーラ)$|^((mineral|sparkling|spring|tap|bottled) )?water$|^(whiske?y|vodka|gin|rum|brandy|tequila|shochu)$/i;

const MAY_BE_ALCOHOL =
  /酒|酎|飲み|呑|晩酌|泡盛|吟醸|純米|[熱る]燗|割り?$|ビール|ワイン|サワー|ハイ|ウ[イィ]スキー|ウ[オォ]ッカ|ブランデー|テキーラ|カクテル|リキュール|シャンパン|スパークリング|マッコリ|カシス|モヒート|トニック|ホッピー|ジョッキ|ラガー|ストロング|スーパードライ|一番搾り|モルツ|プレモル|[ヱエ]ビス|黒ラベル|金麦|本麒麟|淡麗|のどごし|氷結|ほろよい|檸檬堂|いいちこ|ドラフト|ジンソーダ|アイリッシュ|ロングアイランド|^生[中大小]?$|\b(beer|ale|ipa|lager|stout|wine|sake|shochu|soju|whiske?y|bourbon|scotch|vodka|gin|rum|brandy|tequila|liqu(or|eur)|cocktail|highball|chuhai|sour|cider|champagne|prosecco|margarita|martini|mojito|irish coffee|long island|seltzer|alcohol|drink)s?\b/i;

/** A name ends in what the food is: コーヒー豚 is pork. */
const DRINK_OR_SWEET =
  /(コーヒー|珈琲|ラテ|オレ|モカ|カプチーノ|フラペチーノ|(?<!ゲッ?)ティー|茶|ココア|コーラ|ソーダ|サイダー|牛乳|豆乳|ヨーグルト|アイス|(アイス|ソフト|シュー)クリーム|シェイク|チョコ|チョコレート|ケーキ|クッキー|ドーナツ|プリン|グミ|大福|プロテイン|\b(coffee|latte|cappuccino|tea|cola|soda|milk|yogh?urt|ice cream|shake|chocolate|cookie|do(ugh)?nut|candy)s?)$/i;

const MAY_HAVE_VEGETABLES =
  /野菜|やさい|ベジ|サラダ|青汁|トマト|キャロット|にんじん|かぼちゃ|パンプキン|ケール|プラント|セット|ランチ|プレート|サンド|スープ|カレー|veg|salad|tomato|carrot|pumpkin|kale|spinach|soup|with/i;

interface Described {
  /** Empty where the name says nothing of what was eaten. */
  name: string;
  figures: Nutrients;
}

/** Without the size or the remark that follows it. */
const plainName = (name: string) =>
  name.replace(/\s*([(（,]|\d+\s*(m?l|g|度|年)|\s[SML]\b).*/i, '');

const isWaterOrSpirit = ({ name, figures }: Described) =>
  !figures.carbG && WATER_OR_SPIRIT.test(plainName(name));

/** Alcohol is the one source of energy that a label does not list. */
function hasNoAlcohol({ name, figures: { kcal, proteinG, fatG, carbG } }: Described) {
  const isLabelled = proteinG !== undefined && fatG !== undefined && carbG !== undefined;
  const unexplainedKcal = kcal - 4 * (proteinG ?? 0) - 9 * (fatG ?? 0) - 4 * (carbG ?? 0);
  if (unexplainedKcal <= kcal / 10) return true;
  if (name === '' || MAY_BE_ALCOHOL.test(name)) return false;
  if (!isLabelled) return isNamedAlcoholFree(name);

  return unexplainedKcal <= Math.max(15, kcal / 4) || fatG >= 2;
}

/** Every vegetable has some protein and fibre. */
const hasNoVegetables = ({ name, figures: { kcal, proteinG, fibreG, alcoholG = 0 } }: Described) =>
  !MAY_HAVE_VEGETABLES.test(name) &&
  (kcal === 0 ||
    proteinG === 0 ||
    fibreG === 0 ||
    alcoholG > 0 ||
    DRINK_OR_SWEET.test(plainName(name)));

function implied(key: NutrientKey, food: Described): number | undefined {
  const { carbG, fibreG, netCarbG } = food.figures;

  if (key === 'alcoholG') return hasNoAlcohol(food) ? 0 : undefined;
  if (key === 'vegetablesG' && hasNoVegetables(food)) return 0;

  if ((key === 'fibreG' || key === 'netCarbG') && carbG !== undefined) {
    const rest = carbG === 0 ? 0 : (fibreG ?? netCarbG);
    if (rest !== undefined) return netCarbOf(carbG, rest);
  }
  return isWaterOrSpirit(food) ? 0 : undefined;
}

/** The figure that a food gives or, failing that, one that is certain without being given. */
export const givenOrImplied = (key: NutrientKey, figures: Nutrients, name = '') =>
  figures[key] ?? implied(key, { name, figures });

/** All that has to be read to total a nutrient. */
export const figuresBehind = (key: NutrientKey): NutrientKey[] => [
  ...new Set([key, 'proteinG', 'fatG', 'carbG', 'fibreG', 'netCarbG', 'alcoholG'] as const),
];

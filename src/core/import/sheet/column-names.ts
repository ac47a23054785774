import {
  mapNutrients,
  NUTRIENT_KEYS,
  NUTRIENTS,
  type NutrientKey,
} from '../../nutrients/nutrients';
import {
  GRAMS,
  KILOCALORIES,
  KILOGRAMS,
  MILLIGRAMS,
  MINUTES,
  NUTRIENT_SCALES,
  PERCENT,
  type Scale,
} from '../cells/units';

const column = (names: string, scale?: Scale) => ({
  names: names.split(/\s+/),
  /** Only a column of figures has one. */
  scale,
});

const eatenColumn = (key: NutrientKey) =>
  column(NUTRIENTS[key].headings, NUTRIENT_SCALES[NUTRIENTS[key].unit]);

function perPortionColumn(key: NutrientKey) {
  const { names, scale } = eatenColumn(key);
  return { names: names.flatMap((name) => [`${name}perportion`, `1食分の${name}`]), scale };
}

const PER_PORTION_COLUMNS = Object.fromEntries(
  NUTRIENT_KEYS.map((key) => [`${key}Each`, perPortionColumn(key)]),
) as Record<`${NutrientKey}Each`, ReturnType<typeof column>>;

/**
 * What apps and people call each column, without its unit, spaces or capitals. The best name comes
 * first. Fields choose in this order, and none takes a heading whose unit is not on its scale.
 */
export const COLUMN_NAMES = {
  date: column(`date datetime dateandtime measurementdate measurementdatetime timeofmeasurement measuredat
    recordedat logdate entrydate weighindate datelogged daterecorded timestamp day
    日付 日時 年月日 測定日 測定日時 測定年月日 計測日 計測日時 記録日 記録日時 食事日 食べた日
    月日 日にち 日付け 日 入力日 登録日 タイムスタンプ`),
  year: column('year 年'),
  month: column('month 月'),
  time: column(`time timeofday measurementtime
    時刻 測定時刻 測定時間 計測時刻 食事時間 時間`),
  deleted: column('deleted isdeleted 削除 削除済み'),

  weight: column(
    `morningweight weightmorning weightam amweight weight bodyweight weighin wt bodymass mass kg st lb
    朝体重 朝の体重 体重朝 起床時体重 体重 たいじゅう ウェイト`,
    KILOGRAMS,
  ),
  eveningWeight: column(
    `eveningweight weightevening weightpm pmweight
    夜体重 夜の体重 体重夜 体重晩`,
    KILOGRAMS,
  ),
  morning: column('morning am 朝', KILOGRAMS),
  evening: column('evening night pm 夜 晩 夕', KILOGRAMS),
  pounds: column('lb', KILOGRAMS),
  weightUnit: column('weightunit'),
  /** Without a unit, this may have been eaten or measured. */
  bareFat: column('fat 脂肪'),
  ...mapNutrients(eatenColumn),
  bodyFat: column(
    `bodyfat bodyfatrate fatratio fatrate bf pbf fat
    朝体脂肪率 朝の体脂肪率 体脂肪率朝 体脂肪率 体脂肪 脂肪率 脂肪`,
    PERCENT,
  ),
  fatMass: column('fatmass bodyfatmass bodyfat fat 体脂肪量 脂肪量 体脂肪 脂肪', KILOGRAMS),
  /** Only a scale or a tracker gives these. */
  deviceReading: column('lbm visceralfat bone distance 距離 歩行距離'),
  metric: column('metric measurement measurementtype 測定項目'),

  meal: column(`period mealtype dayPeriod
    時間帯 食事区分 区分 食事の種類 食事タイプ タイミング meal 食事 mealname group
    type 種類 種別 category 分類`),
  periodRange: column('periodrange 時間帯の範囲'),
  group: column('colourgroup colorgroup カラーグループ 色グループ グループ'),
  name: column(`foodname food fooditem foods dish menu item name description whatiate
    食品名 食品 料理名 料理 メニュー メニュー名 品名 品目 商品名 食べたもの 食べた物 食べ物 食事内容
    献立 内容 名前 名称 項目 meal 食事`),
  brand: column('brand restaurant ブランド メーカー お店 店名'),
  kcal: column(
    `caloriesconsumed calorieseaten caloriesin calorieintake foodcalories intake calories calorie
    kilocalories caloriecount energy kcal kj eaten food
    摂取カロリー 摂取エネルギー 摂取 カロリー エネルギー 熱量
    カロリー数 エネルギー量 カロリー合計 カロリー計`,
    KILOCALORIES,
  ),
  totalKcal: column('totalcalories total subtotal 合計カロリー 総カロリー 合計 小計', KILOCALORIES),
  sodium: column('sodium sod ナトリウム', MILLIGRAMS),
  amount: column(
    `amount quantity qty servings value weight g
    数量 量 分量 個数 値 数値 重さ 重量`,
    {
      g: 1,
    },
  ),
  unit: column('unit units 単位'),

  portion: column('portion servingsize serving 1食分'),
  portionGrams: column('portionweight 1食分の重さ', GRAMS),
  kcalEach: column('caloriesperportion 1食分のカロリー', KILOCALORIES),
  ...PER_PORTION_COLUMNS,

  exercise: column(`exercise exercisename activity workout
    運動 運動名 運動内容 種目`),
  minutes: column('min duration exercise time 運動時間 時間', MINUTES),
  sets: column('sets reps'),
  met: column('met mets メッツ', {}),
  weightUsed: column('weightused 計算に使った体重', KILOGRAMS),
  burned: column(
    `caloriesburned caloriesburnt exercisecalories burned
    消費カロリー 消費エネルギー 消費 運動カロリー`,
    KILOCALORIES,
  ),

  memo: column(`memo note notes comment comments log remarks
    メモ 備考 コメント ひとこと 日記`),
  icons: column('memoicons メモのアイコン'),
};

export type Field = keyof typeof COLUMN_NAMES;

/** Only these run into thousands, so only here can `1,240` or `1.240` be a whole number. */
export const IN_THOUSANDS: readonly Field[] = [
  'kcal',
  'burned',
  'sodium',
  ...NUTRIENT_KEYS.filter((key) => NUTRIENTS[key].unit !== 'g'),
];

export const FIELDS = Object.keys(COLUMN_NAMES) as Field[];

import { mapNutrients, NUTRIENTS, type NutrientKey } from '../../nutrients/nutrients';
import * as units from '../cells/units';

/** Only a column of figures has a scale. */
const column = (names: string, scale?: units.Scale) => ({ names: names.split(/\s+/), scale });

const EATEN = mapNutrients((key) =>
  column(NUTRIENTS[key].headings, units.NUTRIENT_SCALES[NUTRIENTS[key].unit]),
);

const PER_PORTION = Object.fromEntries(
  Object.entries(EATEN).map(([key, { names, scale }]) => [
    `${key}Each`,
    { names: names.flatMap((name) => [`${name}perportion`, `1食分の${name}`]), scale },
  ]),
) as Record<`${NutrientKey}Each`, ReturnType<typeof column>>;

const PEOPLE = `familymember member user person profile account owner 家族 メンバー 家族メンバー
  家族のメンバー ユーザー ユーザ 利用者 使用者 登録者 測定者 対象者`;
const NAMED_OR_NUMBERED = PEOPLE.replace(/\S+/g, '$& $&s $&name $&名 $&id $&no $&number $&番号');

/**
 * What apps and people call each column, without its unit, spaces or capitals. The best name comes
 * first. Meanings choose in this order, and none takes a heading whose unit is not on its scale.
 */
export const COLUMNS = {
  date: column(`date datetime dateandtime measurementdate measurementdatetime timeofmeasurement measuredat
    recordedat logdate entrydate weighindate datelogged daterecorded timestamp startdate day starttime
    日付 日時 年月日 測定日 測定日時 測定年月日 計測日 計測日時 記録日 記録日時 食事日 食べた日
    月日 日にち 日付け 日 入力日 登録日 タイムスタンプ`),
  /** Dates, with each day's meals and foods listed beneath. */
  outline: column('-'),
  year: column('year 年'),
  month: column('month 月 年月'),
  time: column('time timeofday measurementtime 時刻 測定時刻 測定時間 計測時刻 食事時間 時間'),
  /** Beside a time in UTC, how far ahead the clock was. */
  utcOffset: column('timeoffset'),
  person: column(`${NAMED_OR_NUMBERED} nickname who 個人番号 個人no 登録番号 登録no 氏名 お名前
    測定した人 ニックネーム 誰`),
  deleted: column('deleted isdeleted 削除 削除済み'),

  weight: column(
    `weight bodyweight weighin wt bodymass mass kg st lb averageweight
    体重 たいじゅう ウェイト 平均体重`,
    units.KILOGRAMS,
  ),
  pounds: column('lb', { lb: 1 }),
  /** Only the diary's own export has this. */
  slot: column('morningorevening 朝夜'),
  ...EATEN,
  bodyFat: column(
    'bodyfat bodyfatrate fatratio fatrate bf pbf fat 体脂肪率 体脂肪 脂肪率 脂肪',
    units.PERCENT,
  ),
  fatMass: column('fatmass bodyfatmass bodyfat fat 体脂肪量 脂肪量 体脂肪 脂肪', units.KILOGRAMS),
  waist: column('waist waistsize ウエスト 腹囲', units.CENTIMETRES),
  hips: column('hips hip ヒップ', units.CENTIMETRES),
  muscleMass: column('musclemass 筋肉量', units.KILOGRAMS),
  visceralFat: column('visceralfatlevel visceralfat 内臓脂肪レベル 内臓脂肪', {}),
  diastolic: column('diastolic dia 最低血圧 拡張期血圧 血圧下', { mmhg: 1 }),
  bloodPressure: column('bloodpressure systolic sys bp 血圧 最高血圧 収縮期血圧 血圧上', {
    mmhg: 1,
  }),
  water: column('waterintake water 水分摂取量 飲水量 水分 水', { ml: 1, l: 1000 }),
  steps: column('steps stepcount 歩数', { steps: 1 }),
  ownMeasure: column('-', {}),
  metric: column('metric measure measurement measurementtype 測定項目'),
  cycle: column('menstruation menses 生理 月経 生理日'),

  meal: column(`period mealtype 時間帯 食事区分 区分 食事の種類 食事タイプ タイミング meal 食事 mealname
    group type 種類 種別 category 分類`),
  periodRange: column('periodrange 時間帯の範囲'),
  group: column('colourgroup colorgroup カラーグループ 色グループ グループ'),
  name: column(`foodname food fooditem foods dish menu item name description whatiate product title
    食品名 食品 料理名 料理 メニュー メニュー名 品名 品目 商品名 食べたもの 食べた物 食べ物 食事内容
    献立 内容 名前 名称 項目 meal 食事`),
  brand: column('brand restaurant ブランド メーカー お店 店名'),
  kcal: column(
    `caloriesconsumed calorieseaten caloriesin calorieintake foodcalories intake calories calorie
    kilocalories caloriecount dietaryenergy energy kcal kj eaten food 摂取カロリー 摂取エネルギー 摂取 カロリー
    エネルギー 熱量 カロリー数 エネルギー量 カロリー合計 カロリー計`,
    units.KILOCALORIES,
  ),
  totalKcal: column(
    'totalcalories total subtotal 合計カロリー 総カロリー 合計 小計',
    units.KILOCALORIES,
  ),
  sodium: column('sodium sod ナトリウム', units.MILLIGRAMS),
  amount: column(
    'amount quantity qty servings value weight g 数量 量 分量 個数 値 数値 重さ 重量',
    { g: 1 },
  ),
  unit: column('unit units weightunit 単位'),
  portion: column('portion servingsize serving 1食分'),
  portionGrams: column('portionweight 1食分の重さ', units.GRAMS),
  kcalEach: column('caloriesperportion 1食分のカロリー', units.KILOCALORIES),
  ...PER_PORTION,

  exercise: column('exercise exercisename activity workout 運動 運動名 運動内容 種目'),
  minutes: column('min duration exercise time 運動時間 時間', units.MINUTES),
  met: column('met mets メッツ', {}),
  weightUsed: column('weightused 計算に使った体重', units.KILOGRAMS),
  burned: column(
    'caloriesburned caloriesburnt exercisecalories burned 消費カロリー 消費エネルギー 消費 運動カロリー',
    units.KILOCALORIES,
  ),

  memo: column('memo note notes comment comments log remarks メモ 備考 コメント ひとこと 日記'),
  icons: column('memoicons メモのアイコン'),
};

export type Meaning = keyof typeof COLUMNS;

export const MEANINGS = Object.keys(COLUMNS) as Meaning[];

/** A row that holds a whole day may have a column of these for each meal or time of day. */
export const isTimed = (meaning: Meaning) =>
  ['weight', 'bodyFat', 'bloodPressure', 'diastolic', 'name', 'kcal'].includes(meaning);

/** Only these run into thousands, so only here can `1,240` or `1.240` be a whole number. */
export const isInThousands = (meaning: Meaning) =>
  /^(kcal|totalKcal|burned|sodium|steps|water)$|[MU]g$/.test(meaning);

export const unitsOf = (meaning: Meaning | null) =>
  Object.keys((meaning && meaning !== 'amount' && COLUMNS[meaning].scale) ?? {}) as units.Unit[];

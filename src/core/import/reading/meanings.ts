import { mapNutrients, NUTRIENTS, type NutrientKey } from '../../nutrients/nutrients';
import type { Unit } from '../cells/figure-text';

/** A figure may come in any of its column's units. The first is the diary's. */
const figure =
  (...units: Unit[]) =>
  (names: string) => ({ names: names.split(/\s+/), units });

const [text, mass, energy] = [figure(), figure('kg', 'lb', 'st'), figure('kcal', 'kj')];

const EATEN = mapNutrients((key) => {
  const { headings, unit } = NUTRIENTS[key];
  return (unit === 'mg' ? figure(unit, 'g', 'μg') : figure(unit, 'mg'))(headings);
});

const PER_PORTION = Object.fromEntries(
  Object.entries(EATEN).map(([key, { names, units }]) => [
    `${key}Each`,
    { names: names.flatMap((name) => [`${name}perportion`, `1食分の${name}`]), units },
  ]),
) as Record<`${NutrientKey}Each`, ReturnType<typeof text>>;

const PEOPLE = `familymember member user person profile account owner 家族 メンバー 家族メンバー
  家族のメンバー ユーザー ユーザ 利用者 使用者 登録者 測定者 対象者 benutzer utilisateur usuario`;
const NAMED_OR_NUMBERED = PEOPLE.replace(/\S+/g, '$& $&s $&name $&名 $&id $&no $&number $&番号');

/**
 * What apps and people call each column, without its unit, spaces or capitals. The best name comes
 * first. Meanings choose in this order, and none takes a heading with a unit that it does not list.
 */
export const COLUMNS = {
  date: text(`date datetime dateandtime measurementdate measurementdatetime timeofmeasurement measuredat
    recordedat logdate entrydate weighindate datelogged daterecorded timestamp startdate activitydate
    day starttime 日付 日時 年月日 測定日 測定日時 測定年月日 計測日 計測日時 記録日 記録日時
    食事日 食べた日 月日 日にち 日付け 日 入力日 登録日 タイムスタンプ`),
  /** Dates, with each day's meals and foods listed beneath. */
  outline: text('-'),
  year: text('year 年'),
  month: text('month 月 年月'),
  time: text(`time timeofday measurementtime elapsedtime
    時刻 測定時刻 測定時間 計測時刻 食事時間 時間`),
  /** Beside a time in UTC, how far ahead the clock was. */
  utcOffset: text('timeoffset'),
  person: text(`${NAMED_OR_NUMBERED} nickname who 個人番号 個人no 登録番号 登録no 氏名 お名前
    測定した人 ニックネーム 誰`),
  deleted: text('deleted isdeleted 削除 削除済み'),

  weight: mass(`weight bodyweight weighin wt bodymass mass kg st lb averageweight
    体重 たいじゅう ウェイト 平均体重`),
  pounds: figure('lb')('lb'),
  /** Only the diary's own export has this. */
  slot: text('morningorevening 朝夜'),
  ...EATEN,
  bodyFat: figure('percent')(`bodyfat bodyfatrate fatratio fatrate bf pbf fat
    体脂肪率 体脂肪 脂肪率 脂肪`),
  fatMass: mass('fatmass bodyfatmass bodyfat fat 体脂肪量 脂肪量 体脂肪 脂肪'),
  waist: figure('cm', 'in')('waist waistsize ウエスト 腹囲'),
  hips: figure('cm', 'in')('hips hip ヒップ'),
  muscleMass: mass('musclemass 筋肉量'),
  visceralFat: figure()('visceralfatlevel visceralfat 内臓脂肪レベル 内臓脂肪'),
  diastolic: figure('mmhg')('diastolic dia 最低血圧 拡張期血圧 血圧下'),
  bloodPressure: figure('mmhg')('bloodpressure systolic sys bp 血圧 最高血圧 収縮期血圧 血圧上'),
  water: figure('ml', 'l')('waterintake water 水分摂取量 飲水量 水分 水'),
  steps: figure('steps')('steps stepcount 歩数'),
  ownMeasure: figure()('-'),
  metric: text('metric measure measurement measurementtype 測定項目'),
  cycle: text('menstruation menses 生理 月経 生理日'),

  meal: text(`period mealtype 時間帯 食事区分 区分 食事の種類 食事タイプ タイミング meal 食事 mealname
    group type 種類 種別 category 分類`),
  periodRange: text('periodrange 時間帯の範囲'),
  group: text('colourgroup colorgroup カラーグループ 色グループ グループ'),
  name: text(`foodname food fooditem foods dish menu item name description whatiate product title
    食品名 食品 料理名 料理 メニュー メニュー名 品名 品目 商品名 食べたもの 食べた物 食べ物 食事内容
    献立 内容 名前 名称 項目 meal 食事`),
  brand: text('brand restaurant ブランド メーカー お店 店名'),
  kcal: energy(`caloriesconsumed calorieseaten caloriesin calorieintake foodcalories intake calories calorie
    kilocalories caloriecount dietaryenergy energy kcal kj eaten food 摂取カロリー 摂取エネルギー 摂取 カロリー
    エネルギー 熱量 カロリー数 エネルギー量 カロリー合計 カロリー計`),
  totalKcal: energy('totalcalories total subtotal 合計カロリー 総カロリー 合計 小計'),
  sodium: figure('mg', 'g', 'μg')('sodium sod ナトリウム'),
  amount: figure('g')(`amount quantity qty servings value weight g
    数量 量 分量 個数 値 数値 重さ 重量`),
  unit: text('unit units weightunit 単位'),
  portion: text('portion servingsize serving 1食分'),
  portionGrams: figure('g')('portionweight 1食分の重さ'),
  kcalEach: energy('caloriesperportion 1食分のカロリー'),
  ...PER_PORTION,

  exercise: text(`exercise exercisename activity activitytype workout 運動 運動名 運動内容 種目
    アクティビティタイプ`),
  minutes: figure('min', 'h', 's')('min duration exercise time 運動時間 時間 タイム'),
  met: figure()('met mets メッツ'),
  weightUsed: mass('weightused 計算に使った体重'),
  burned: energy(`caloriesburned caloriesburnt exercisecalories burned
    消費カロリー 消費エネルギー 消費 運動カロリー`),

  memo: text('memo note notes comment comments log remarks メモ 備考 コメント ひとこと 日記'),
  icons: text('memoicons メモのアイコン'),
};

export type Meaning = keyof typeof COLUMNS;

export const MEANINGS = Object.keys(COLUMNS) as Meaning[];

/** A row that holds a whole day may have a column of these for each meal or time of day. */
export const isTimed = (meaning: Meaning) =>
  ['weight', 'bodyFat', 'bloodPressure', 'diastolic', 'name', 'kcal'].includes(meaning);

export const comesIn = (meaning: Meaning | null, unit?: Unit) =>
  meaning !== null && unit !== undefined && COLUMNS[meaning].units.includes(unit);

// Raw or cooked: 100 g of dry pasta has more than twice the energy of 100 g boiled.
import { isEstimate, type Food } from '../foods/food';

export type FoodState = 'raw' | 'cooked';

/** Not the 生 of 生ビール or 生姜. Rice and beans are measured by volume only while dry. */
const RAW =
  /(?:^|[ (（・])生(?:$|[ )）・の米])|乾|(?:炊く|焼く|ゆでる|茹でる|調理|加熱)前|(?:米|[大小]豆) ?[\d半一二三].*(?:[合升]|カップ|kg)|\b(?:raw|dry(?! curry)|uncooked)\b/i;
const COOKED =
  /ゆで|茹で|蒸し|焼き|炊い|炊き|ボイル|グリル|(?:調理|加熱)後|ごはん|ご飯|\b(?:cooked|boiled|steamed|grilled|roasted|baked)\b/i;

export function stateIn(text: string): FoodState | null {
  if (RAW.test(text)) return 'raw';
  return COOKED.test(text) ? 'cooked' : null;
}

export const stateOf = (food: Food) => (food.isRaw ? 'raw' : stateIn(food.name));

/** Whether the words ask for it raw and its figures are for it cooked, or the other way round. */
export function isInOtherState(food: Food, wording: string): boolean {
  const asked = stateIn(wording);
  const actual = stateOf(food) ?? (isEstimate(food) ? 'cooked' : null);
  return asked !== null && actual !== null && asked !== actual;
}

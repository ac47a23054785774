// Diet Coke has every word of "coke", and 皮なし has the 皮 of 鶏むね 皮, but each is another food.
import type { Food } from '../foods/food';
import { foldWidthAndCase } from '../text/characters';

/** Each has the ways to say one claim. The ライト of ムーンライト and of ライトツナ is none. */
const CLAIMS = [
  /\b(?:diet|zero|unsweet(?:ened)?|sugar[ -]?free|no sugar)\b|ダイエット|ゼロ|無糖|砂糖(?:不使用|なし)|シュガー(?:レス|フリー)/,
  /\b(?:light|lite)\b|(?<![ァ-ー])ライト(?![ァ-ー])|カロリー(?:オフ|ハーフ)|[微低]糖(?!質)/,
  /\blow[ -]carb|糖質|ロカボ/,
  /\b(?:(?:non|low|reduced)[ -]?fat|fat[ -]free|skim|skinny)\b|[低無]脂肪|脂肪 ?(?:0|ゼロ)/,
  /\b(?:non[ -]?alcoholic|alcohol[ -]free)\b|ノンアル|アルコールフリー/,
];

const WITHOUT = /なし|無し|抜き|不使用/;
const LACKED = new RegExp(`[^ (・]+(?=${WITHOUT.source})`, 'g');

const deniesWord = (name: string, words: string) =>
  !WITHOUT.test(words) && (name.match(LACKED) ?? []).some((lacked) => words.endsWith(lacked));

const UNSWEETENED = /無糖|砂糖不使用|unsweetened/g;
const NOTHING_ADDED = /ブラック|プレーン|black|plain/;

/** Whether a food's name makes a claim that changes its energy, and the words do not. */
export function hasUntypedClaim(food: Food, typed: string): boolean {
  const words = foldWidthAndCase(typed);
  // Nobody expects sugar in a plain food or a black coffee.
  const isPlain = food.brand === null || NOTHING_ADDED.test(words);
  const fullName = foldWidthAndCase(food.name);
  const name = isPlain ? fullName.replace(UNSWEETENED, '') : fullName;

  return CLAIMS.some((claim) => claim.test(name) && !claim.test(words)) || deniesWord(name, words);
}

// What a cook's own name for an ingredient comes down to.
import { foldText } from '../../search/words/fold';

/** Which part of it, in what shape, or what else would do. */
const AFTER_NAME =
  /(?:など|または|又は|もしくは).*$|の?(?:切り?身|むき身|すり身|水煮|ぶつ切り|角切り|細切り|ささがき|スライス|正味|骨[付つ]き|皮[付つ]き|殻[付つ]き|赤身肉?|塊肉?|こま切れ)$|の[身肉]$| ?[\d.×]+[cm]m\S*$/;

/** These end so many names that they say nothing of the food. */
const TOO_GENERAL = /^[肉汁菜粉豆葉皮実子油茶飯魚貝草芋]$/;

const withoutVoicing = (text: string) => text.charAt(0).normalize('NFD').charAt(0) + text.slice(1);

/** Folded names that the words may be a variety or a cut of, the fullest first: モサエビ is an エビ. */
export function plainerNamesOf(words: string) {
  const name = words.replace(AFTER_NAME, '');
  // A word starts after a kanji or where the script changes, or is a short katakana one.
  const endings = Array.from(
    name.matchAll(
      /^|(?<=[一-鿿 ]|\d\.\d)|(?<=[ぁ-ゖ])(?![ぁ-ゖ])|(?<=[ァ-ー])(?![ァ-ー])|(?=(?:エビ|イカ|[カガ]ニ|[タダ][イコケ]|[サザ][ケバ]|アジ|ネギ)$)/g,
    ),
    ({ index }) => name.slice(index),
  );

  return endings
    .filter((ending) => ending !== words && ending !== '' && !TOO_GENERAL.test(ending))
    .flatMap((ending) =>
      [ending, withoutVoicing(ending)].map((each) => ({
        name: foldText(each),
        leftOver: foldText(name.slice(0, -ending.length)),
      })),
    );
}

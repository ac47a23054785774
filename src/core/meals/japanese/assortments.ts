// おでん 大根 卵 and 焼き鳥 もも2本 皮1本 name the dish once, and then its varieties.
import { oneOf } from '../../search/words/dictionary';
import { lazy } from '../../text/lazy';
import words from './words.json';

const COUNT = ' ?(\\d+)([個本つ串貫皿枚]|切れ)';

const assortments = lazy(() =>
  Object.entries(words.varieties).map(([dish, varieties]) => {
    const variety = `(${oneOf(varieties)})(?:${COUNT})?`;
    const listed = `${variety}(?=$|[と、・ ;。)])`;
    return {
      dish,
      variety: new RegExp(variety, 'g'),
      whole: new RegExp(
        `${dish}(?:${COUNT})?(?: ?\\(|[ のは])(${listed}(?:[と、・ ]${listed})*)(?: (?:塩|タレ|たれ)(?=$|[、;。]))?\\)?`,
        'g',
      ),
    };
  }),
);

/** The text with each variety as a food of its own. */
export function withVarietiesNamed(text: string): string {
  if (!Object.keys(words.varieties).some((dish) => text.includes(dish))) return text;

  return assortments().reduce(
    (soFar, { dish, variety, whole }) =>
      soFar.replace(whole, (_, total: string | undefined, unit: string, list: string) => {
        const varieties = [...list.matchAll(variety)];
        const each = total ? Number(total) / varieties.length : null;
        const isCounted = varieties.some(([, , count]) => count);
        // How five skewers divide between two kinds is not known.
        if (each && !Number.isInteger(each) && !isCounted) return `${dish} ${total}${unit}`;

        return varieties
          .map(
            ([, name, count = isCounted ? 1 : each, itsUnit = total ? unit : 'つ']) =>
              `${dish} ${name}${count ? ` ${count}${itsUnit}` : ''}`,
          )
          .join(';');
      }),
    text,
  );
}

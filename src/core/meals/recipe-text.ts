import { valueOf } from '../amounts/words/numerals';

const SERVINGS = /(\d+(?:[~〜-]\d+)?) ?(?:人[分前]|servings)|(?:serves|servings:?) (\d+)/i;

/** 材料（2人分）, "Ingredients", "For the sauce:" and the like, which name no food. */
const HEADING =
  /^[\s【[(<■●◆]*(?:材料.*|作りやすい分量.*|調味料|[\d~〜-]+ ?人[分前]|[A-C]|ingredients\b.*|serves .*|servings.*|\d+ servings|.*:)[\s】\])>]*$/i;

/** Where the list ends, if the steps were copied with it. */
const STEPS =
  /^[\s【[■●◆]*(?:作り方|つくり方|手順|directions|instructions|method|steps)[\s】\]:]*$/i;

/** The lines of a pasted recipe that hold its ingredients, and how many it serves. */
export function ingredientLines(text: string) {
  const all = text.split('\n');
  const end = all.findIndex((line) => STEPS.test(line));
  const listed = all.slice(0, end < 0 ? undefined : end);

  const [, before, after] =
    SERVINGS.exec(listed.filter((line) => HEADING.test(line)).join('\n')) ?? [];
  const number = before ?? after;

  return {
    lines: listed.filter((line) => !HEADING.test(line)),
    servings: number === undefined ? null : Math.round(valueOf(number.replace(/[〜-]/, '~'))),
  };
}

// Every number that decides the order of results. A hit's cost is the sum of its phrase's, its
// match's and its food's, and the cheapest leads. One unit is about one untyped Japanese letter.

/** The phrase: how far a meaning of the query is from what was typed. */
export const PHRASE_COST = {
  typed: 0,
  plainer: 1, // Only a polite お or a joining word is gone.
  reading: 1.5, // Kanji can be read in more than one way.
  paraphrase: 3, // Slang may also be a food's own name.
  withoutAsides: 4, // A few names do say how the food was cut or served.
  synonym: 5, // Foods with the very word that was typed come first.
  romaji: 6, // The letters may be English after all.
  translation: 12, // Foods that have an English name come first.
};

/** A phrase with a mistyped word mended. */
export const SLIP_COST = {
  sure: 14, // No food has the word as it was typed.
  possible: 28, // The word exists, or is Japanese, which makes new compounds freely.
  byEar: 4, // Added when only the consonants agree.
};

/** A phrase with a part of the query left out. Those after `any` are added to it. */
export const OMISSION_COST = {
  core: 28, // Only the cooking or a side is gone, so it is still the same food.
  any: 45, // Dear enough to follow the foods that answer the whole query.
  ending: 4, // Both languages name the food itself last.
  letter: 1.5, // For each Japanese letter cut off, so that the longest part leads.
  furtherWord: 12, // For each English word cut off after the first, likewise.
  twoKana: 6, // So little may be a word by chance.
  bothEnds: 8, // The middle of a query is the least likely to name its food.
  dish: 16, // 豚ロースのソテー is more like another ソテー than like raw 豚ロース.
  crowding: 16, // For hits past `PLACES.perOmission`, so that other guesses are seen.
};

/** A phrase for a dish like the home dish AとBのC. Each is nearer than a plain omission. */
export const HOME_DISH_COST = {
  sameDish: 30, // A C with A or B.
  sameIngredients: 31, // Anything with both A and B.
  sameMethod: 33, // A or B, cooked in the same way.
  likeMethod: 37, // A or B, cooked in a similar way.
  sameStart: 39, // Cooked in the same way, with only the start of A in common.
};

/** The match: a bonus for typing a whole name, or all of it but its qualifiers. */
export const SPELLING_COST = { name: -12, head: -9, part: 0 };

/** For each typed piece, by where it is in the name. The start of a word is free. */
export const PLACE_COST = {
  unfinishedLatin: 3, // "pea" is peas before it is a peach.
  cutShortLatin: 9, // A word that another follows is finished: "coco curry" is no coconut curry.
  laterKanji: 1, // A kanji keeps its meaning anywhere in a word.
  laterKana: 3.5, // Kana may be half of a word: きゅう is きゅうり before it is もろきゅう.
  outsideName: 10, // It is only in a keyword, the brand or another of the names.
  briefAtEnd: 7, // Two kana that end a word may be a word, as in 焼きなす.
  briefInside: 24, // Elsewhere, one or two kana are mostly there by chance.
};

/** For what the name has and the query lacks, so that the plainest name leads. */
export const UNTYPED_COST = {
  japaneseLetter: 1,
  latinInitial: 1.8, // English is counted mostly by its words,
  latinLetter: 0.25, // and little by their length.
  qualifierLetter: 0.15, // What is in brackets does not make it another food.
  ending: 3, // チーズ牛丼 is a 牛丼 and 牛丼の具 is not.
  wholeHead: 3, // The query matched nothing outside the brackets.
};

/** Menus pad their names with praise, so past this cost further letters count only in part. */
export const LONG_NAME = { cost: 8, share: 0.25 };

/** A match other than with a name as it is shown. */
export const MATCH_COST = {
  otherSpelling: 2, // The food that is shown by the typed name comes first.
  readingInPart: 2, // A brand's long name may have a reading by chance: 塩むすび in 鳥めしおむすび.
  division: 2, // For each cut in a typed compound, since the order of its words may matter.
  reordered: -6, // A plain food's whole name in another order still passes a chain's exact one.
  weakDivision: 12, // A cut that leaves one or two kana: ハイチュウ is not チューハイ.
  keyword: 12, // A keyword leads to a food without naming it.
  sameSound: -6, // Almost the exact name, as アボガド is.
  shortSound: 9, // Short words sound alike by chance, as a half-typed コーンフ and 昆布 do.
};

export const BRAND_COST = {
  withName: -5, // The brand and the item's name leave no doubt.
  withProduct: -5, // Its products are then no crowd, and must pass a guess without the brand.
  withKeyword: 5, // ヤマザキ 食パン is one of its breads, although none is called so.
  alone: 0, // The query is the brand, so each of its items answers it.
  begun: 8, // The query may be the brand, half typed.
  unasked: 4, // Without a brand in the query, the plain food is likelier.
};

/** A product of a well-known line, such as じゃがりこ, which people name without its maker. */
export const LINE_COST = {
  alone: -33, // It leads a plain food of that name, but not the user's own.
  letter: -0.05, // Of two lines that a query names, the longer wins: ヤクルト400 is no 400 ヤクルト.
  withVariety: -18, // The other words name the flavour.
  exactVariety: -9, // Added when they leave nothing of the name untyped.
  sizedVariety: -48, // チョコレート効果 86 and UFO 大盛 are varieties, and not amounts of the usual one.
  withKind: 4, // In フルグラ シリアル the other word only says what the line is.
  begun: -4, // Plain foods that begin so come first. Likewise for all but the line's first letter.
  perPhraseCost: 0.4, // A guess that is a line's name by chance must not pass what was typed.
  abroad: 30, // Whoever types "pringles" in the US means the ones that are sold there.
};

/** A plain food that stands in for a product which the catalogue lacks. */
export const PRODUCT_COST = {
  named: 7,
  begun: 20, // Foods whose own names begin so come first.
  mentioned: 24, // The other words go unanswered, as the flavour does in じゃがりこ サラダ.
};

/** The food: how likely it is to be eaten, whatever was typed. Indexed by `TIER`. */
export const TIER_COST = [
  -4, // custom: the user made it in order to log it.
  -3, // staple: the most eaten foods of the own list.
  0, // everyday: the rest of the own list.
  9, // reference: the tables have many rare variants of each food.
  12, // menu: a chain's item is mostly asked for with the chain.
  18, // product: there are so many that they would bury the plain food.
  24, // marginal: a topping, a catering tray or a baby food is seldom meant.
  24, // namesake: it is not indexed, so it is a candidate only once it was eaten.
] as const;

/** Within a tier of imports. The build adds these up for each food. */
export const DOUBT = {
  enteredByPublic: 4, // The maker's own figures are surer, and its names tidier.
  oddFigures: 8, // The public's row has far less energy than such a food does.
  oddServing: 14, // The public's serving is nothing like other brands' of that name.
  estimatedServing: 2, // Its size is only that of similar products.
  noServing: 5, // Only 100 g is known, so logging it takes a question.
  noServingInLine: 10, // Likewise, where a flavour that has a size would do as well.
  noServingOfUsualFlavour: 2, // Likewise, where no other flavour would do.
  noLine: 1, // The brand is known, but the product is of no well-known line.
  shopsOwn: 2, // Whoever means a shop's own goods names the shop.
  littleKnownBrand: 3,
  noBrand: 5,
  foreignName: 2, // Mostly an import, or a visitor's own words for it.
  plainWord: 1, // A line's usual flavour, with a word such as オリジナル.
  furtherWord: 3, // Its usual flavour, with any other word.
  otherFlavour: 4, // The line's name alone does not mean it.
  letter: 0.4, // For each letter beyond the usual flavour, up to as much again as another flavour.
  spinOff: 3, // ミニ, a concentrate and what only contains the product are asked for by name.
  shareInPlainLine: 0.5, // Scales a line's doubts where other makers use its name too.
  repeatedName: 4, // Past `PLACES.perName`, so that a lookup reaches other names.
  fewOutlets: 6, // One branch's dish follows the chain's own.
  delisted: 16, // A packet may still be in a cupboard, but few are.
};

/** A row with more, as one with an odd serving has, competes by cost even under its exact name. */
export const MAX_DOUBT_TO_LEAD = 18;

export const FOOD_COST = {
  listedBrand: 6, // A brand's item in the own list follows the list's plain foods.
  otherMarket: 12, // It is not sold where the user lives.
  noHouseholdPortion: 8, // Japan's table gives only 100 g, which is harder to log.
  eaten: -9, // In place of all the above, since people eat the same things again.
  eatenTwiceAsOften: -1.5, // For each doubling, so that a habit cannot outweigh the name.
};

/** How much more than another food the product that was named may cost, and still go ahead of it. */
export const NAMED_PRODUCT_LEAD = 20;

/** Each looser step takes time and adds noise, so it runs only while every hit costs more. */
export const TRY_ABOVE_COST = { dividing: 6, filling: 20, mending: 24, omitting: 33 };

/** Numbers of places in the list. */
export const PLACES = {
  exactNames: 3, // A dozen chains sell ごはん. Past these, they compete with 玄米ごはん by cost.
  perName: 4, // Further brands' foods of one name, or one drink's further milks, go to the end.
  beforePlainFood: 2, // Where only brands' items match, the plain food still shows near the top.
  perOmission: 2, // Any part of a query may be the one that matters.
  fewestChoices: 3, // Fewer middling hits are likely a chain's dish where a plain one was meant.
};

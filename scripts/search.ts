// Runs the app's own search on the built catalogue.
import { compact } from 'es-toolkit';
import { foodByBarcode, searchFoods } from '../src/core/catalogue/store/foods';
import { parseBarcode } from '../src/core/foods/barcode';
import type { Food } from '../src/core/foods/food';
import { answerLines } from './answer-lines';

function asListed({ name, brand, gloss, standsInFor, portions: [usual] }: Food) {
  return {
    name,
    brand,
    portionText: usual.label,
    kcal: Math.round(usual.kcal),
    gloss,
    standsInFor,
  };
}

answerLines(async (catalogue, language, query) => {
  const barcode = parseBarcode(query);
  const foods = barcode
    ? compact([await foodByBarcode(catalogue, barcode, language)])
    : await searchFoods(catalogue, query, { language });

  return foods.map(asListed);
});

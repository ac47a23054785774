// Reads meals as Add Food does, for a user with no foods of their own.
import { gramsOf, kcalOf, nutrientIn } from '../src/core/foods/serving';
import { isAsking, type MealItem } from '../src/core/meals/meal';
import { readMeal } from '../src/core/meals/store/read-meal';
import { roundTo } from '../src/core/numbers/numbers';
import { servingText } from '../src/i18n/names';
import { translations } from '../src/i18n/translations';
import { answerLines } from './answer-lines';
import { newcomersPantry } from './newcomers-pantry';

function asListed(item: MealItem) {
  const helping = item.matches[0]?.helping;
  if (!helping) return { name: null, text: item.text, asks: true };

  const carbG = nutrientIn(helping, 'carbG');
  return {
    name: helping.name,
    brand: helping.brand,
    portionText: servingText(helping),
    grams: gramsOf(helping),
    kcal: kcalOf(helping),
    carbG: carbG === null ? null : roundTo(carbG, 1),
    asks: isAsking(item),
  };
}

answerLines(async (catalogue, language, text) => {
  const t = translations[language];
  const pantry = newcomersPantry(catalogue, language);
  const { items, refusal } = await readMeal(pantry, { text, servingLabel: t.food.oneServing });

  return refusal
    ? [{ name: null, text: t.mealCard.refusals[refusal], asks: true }]
    : items.map(asListed);
});

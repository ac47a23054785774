import { partLabel, type PartChoices, type PartShare } from '../../core/foods/dish-parts';
import { DISH_PARTS, type DishPart, type Food } from '../../core/foods/food';
import { useLanguage, useMessages } from '../../i18n/language-context';
import { ChipGroup } from '../../ui/controls/chip-group';
import { Column } from '../../ui/layout/layout';

/** The others get a chip only once they have been typed. */
const COMMON_SHARES: Record<DishPart, PartShare[]> = {
  rice: ['none', 'half', 'large'],
  noodles: ['half'],
  soup: ['none'],
};

interface DishPartChipsProps {
  food: Food;
  choices: PartChoices;
  onChange: (choices: PartChoices) => void;
}

/** ご飯半分, 汁を残す and the like. A second tap on one takes it back. */
export function DishPartChips({ food, choices, onChange }: DishPartChipsProps) {
  const t = useMessages();
  const language = useLanguage();

  function renderPart(part: DishPart) {
    const chosen = choices[part];
    const shares = new Set(COMMON_SHARES[part].concat(chosen ?? []));

    return (
      <ChipGroup
        key={part}
        label={t.mealCard.parts[part]}
        options={Array.from(shares, (value) => ({
          value,
          label: partLabel(part, value)[language],
        }))}
        value={chosen ?? null}
        onChange={(share) => onChange({ ...choices, [part]: share === chosen ? undefined : share })}
      />
    );
  }

  return <Column>{DISH_PARTS.filter((part) => food.parts?.[part]).map(renderPart)}</Column>;
}

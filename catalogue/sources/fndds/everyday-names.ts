// The survey names a food by its kind, and people by its brand or by a word of their own.

/** Everyday words, under the survey's name. Model-written. */
export const SPELLINGS: Partial<Record<string, string[]>> = {
  'Beef, ground, patty': ['burger patty', 'hamburger patty', 'beef patty'],
  'Carrots, raw': ['baby carrots'],
  'Turkey, prepackaged or deli, luncheon meat': ['deli turkey', 'sliced turkey'],
};

/** Well-known products, under the survey's name for their kind. Model-written. */
export const PRODUCTS: Partial<Record<string, string[]>> = {
  'Breakfast tart': ['Pop-Tarts'],
  'Candy, fruit flavored pieces': ['Skittles', 'Mike and Ike', 'Nerds', 'SweeTarts'],
  'Candy, fruit leather': ['Fruit Roll-Ups', 'Fruit by the Foot'],
  'Candy, gummy': ['Sour Patch Kids', 'Swedish Fish'],
  'Candy, hard': ['Jolly Rancher', 'Life Savers'],
  'Candy, licorice': ['Twizzlers', 'Red Vines'],
  'Candy, taffy': ['Airheads', 'Laffy Taffy', 'Tootsie Roll'],
  'Chocolate candy with cereal': ['Nestle Crunch'],
  'Chocolate candy, caramel filled': ['Rolo', 'Milk Duds'],
  'Chocolate candy, caramel filled with nuts': ['Baby Ruth'],
  'Chocolate candy, coconut filled': ['Mounds', 'Almond Joy'],
  'Chocolate candy, nougat filled': ['Milky Way', '3 Musketeers'],
  'Chocolate candy, peanut butter filled': ['Butterfinger'],
  'Chocolate hazelnut spread': ['Nutella'],
  "Cereal, K's, plain": ['Special K'],
  "Cereal, O's, honey nut": ['Honey Nut Cheerios'],
  'Cereal, bran flakes, flavored': ['Raisin Bran'],
  'Cereal, chocolate crispy': ['Cocoa Krispies', 'Cocoa Pebbles'],
  'Cereal, chocolate puffs': ['Cocoa Puffs'],
  'Cereal, cinnamon toast': ['Cinnamon Toast Crunch'],
  'Cereal, corn flakes, flavored': ['Frosted Flakes'],
  'Cereal, corn puffs': ['Corn Pops', 'Kix'],
  'Cereal, corn squares': ['Corn Chex'],
  'Cereal, crunch': ["Cap'n Crunch"],
  'Cereal, flavored puffs': ['Trix'],
  'Cereal, frosted oats with marshmallows': ['Lucky Charms'],
  'Cereal, fruit crispy': ['Fruity Pebbles'],
  'Cereal, fruit rings': ['Froot Loops', 'Apple Jacks'],
  'Cereal, oat bunches': ['Honey Bunches of Oats'],
  'Cereal, other, peanut butter': ["Reese's Puffs"],
  'Cereal, rice crispy, plain': ['Rice Krispies'],
  'Cereal, rice squares': ['Rice Chex'],
  'Cereal, shredded wheat, flavored': ['Frosted Mini-Wheats'],
  'Cereal, wheat flakes': ['Wheaties'],
  'Fruit flavored drink, powdered, reconstituted': ['Kool-Aid'],
  'Soft drink, fruit flavored, caffeine containing': ['Mountain Dew'],
  'Water, enhanced, regular': ['Vitamin Water'],
};

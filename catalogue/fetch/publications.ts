/** A publisher's open file, and the folder of the data folder that it belongs in. */
export interface Publication {
  folder: string;
  name: string;
  baseUrl: string;
  /** Known only for a file that its publisher never replaces. */
  sha256?: string;
}

const FNDDS = {
  folder: 'usda-fndds',
  baseUrl: 'https://www.ars.usda.gov/ARSUserFiles/80400530/apps',
};

export const PUBLICATIONS: readonly Publication[] = [
  {
    folder: 'mext',
    name: '20260327-mxt_kagsei-mext-000029402_02.xlsx',
    baseUrl: 'https://www.mext.go.jp/content',
    sha256: '0d5a77077dd6cd91cbc2e6e317b8b218a38728c409eed452f1c10635a0d3099c',
  },
  { ...FNDDS, name: '2021-2023 FNDDS At A Glance - FNDDS Nutrient Values.xlsx' },
  { ...FNDDS, name: '2021-2023 FNDDS At A Glance - Portions and Weights.xlsx' },
  {
    folder: 'usda-branded',
    name: 'FoodData_Central_branded_food_csv_2026-04-30.zip',
    baseUrl: 'https://fdc.nal.usda.gov/fdc-datasets',
  },
  {
    folder: 'open-food-facts',
    name: 'en.openfoodfacts.org.products.csv.gz',
    baseUrl: 'https://static.openfoodfacts.org/data',
  },
];

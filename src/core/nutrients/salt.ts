/** The factor behind 食塩相当量 on a Japanese label. */
const SALT_G_PER_SODIUM_MG = 2.54 / 1000;

export const saltOfSodium = (sodiumMg: number | null) =>
  sodiumMg === null ? null : sodiumMg * SALT_G_PER_SODIUM_MG;

export const CHARACTER_NAMES = ['musubi', 'mikan', 'chacha', 'meji', 'kabu', 'donko'] as const;

export type CharacterName = (typeof CHARACTER_NAMES)[number];

export const DEFAULT_CHARACTER: CharacterName = 'musubi';

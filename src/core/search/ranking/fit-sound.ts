import type { Phrase } from '../meanings/query';
import { soundOf } from '../words/fold';
import { headOf } from '../words/search-text';
import type { Fit } from './fit';

/** Short words sound alike by chance, as コーンフ, on the way to コーンフレーク, does to 昆布. */
const LONGEST_CHANCE_SOUND = 3;
const BY_CHANCE: Fit = { cost: 9, spells: 'part' };
const SURE: Fit = { cost: -6, spells: 'head' };

const isNear = (a: number, b: number) => Math.abs(a - b) <= 3;

function soundsLike({ letters, sound }: Phrase, name: string): boolean {
  // Working out a sound is slow, so most names are ruled out first. は, ば and ぱ are neighbours.
  if (!isNear(name.charCodeAt(0), letters.charCodeAt(0))) return false;

  const head = headOf(name);
  return isNear(head.length, letters.length) && soundOf(head) === sound;
}

/** How well a phrase fits a food of whose whole name it may be another spelling. */
export function fitOfSound(phrase: Phrase, names: readonly string[]): Fit | null {
  if (!names.some((name) => soundsLike(phrase, name))) return null;
  if (phrase.sound.length > LONGEST_CHANCE_SOUND) return SURE;

  // A guess that sounds like something by chance means nothing: プリッツ, cut short, is not ぶり.
  return phrase.cost < BY_CHANCE.cost ? BY_CHANCE : null;
}

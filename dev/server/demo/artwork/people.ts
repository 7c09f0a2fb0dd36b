import { getCyclicItem } from '../random';
import type { Person } from './figure';

const BLACK_HAIR = '#1B1719';

const COMPLEXIONS = [
  { skinColor: '#B98563', hairColor: BLACK_HAIR },
  { skinColor: '#6B4431', hairColor: BLACK_HAIR },
  { skinColor: '#D6A586', hairColor: '#4A3020' },
  { skinColor: '#8F5E41', hairColor: BLACK_HAIR },
  { skinColor: '#DDB095', hairColor: '#96683A' },
];

const HAIRSTYLES: Record<Person['sex'], Person['hairstyle'][]> = {
  male: ['quiff', 'buzz', 'bald', 'curls', 'topknot', 'mohawk', 'locks'],
  female: ['braids', 'afro', 'bun', 'braids', 'bob', 'bun', 'long'],
};

const BUILDS: Record<Person['sex'], number[]> = {
  male: [1, 0.94, 1.08, 0.97],
  female: [0.8, 0.77, 0.83],
};

/** The traits cycle with different periods, so consecutive indexes differ in all of them. */
export function getPerson(sex: Person['sex'], index: number): Person {
  return {
    sex,
    ...getCyclicItem(COMPLEXIONS, index),
    hairstyle: getCyclicItem(HAIRSTYLES[sex], index),
    build: getCyclicItem(BUILDS[sex], index),
    hasBeard: sex === 'male' && index % 2 === 0,
  };
}

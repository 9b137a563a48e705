import type { Dice } from './dice';

const VOCABULARY_SIZE = 170;

/** Made-up text that compresses about as well as an officer's: few words, some far commoner than others. */
export function proseWriter(dice: Dice): (length: number) => string {
  const letter = () => String.fromCharCode(97 + dice.below(26));
  const words = Array.from({ length: VOCABULARY_SIZE }, (_, rank) =>
    Array.from({ length: 2 + dice.below(rank < 15 ? 3 : 9) }, letter).join(''),
  );
  const word = () => words[Math.floor(dice.fraction() ** 2 * VOCABULARY_SIZE)]!;
  return (length) => {
    let text = '';
    while (text.length < length) text += dice.chance(0.09) ? `${dice.below(2400)}. ` : `${word()} `;
    return `${text.slice(0, length - 1)}.`;
  };
}

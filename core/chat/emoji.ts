import { countCharacters } from '../text.ts';

const EMOJI_PARTS =
  /^(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200d|\ufe0f)+$/u;

/** One to three emoji and nothing else. */
export const isEmojiOnly = (text: string) => EMOJI_PARTS.test(text) && countCharacters(text) <= 3;

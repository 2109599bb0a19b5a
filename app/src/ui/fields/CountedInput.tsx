import { countCharacters } from '#core/text.ts';
import { Input, type InputProps } from './Input';

export interface CountedInputProps extends InputProps {
  /** Shows a count as the text nears this many characters. It never cuts what was pasted. */
  limit?: number;
}

export function CountedInput({ limit, ...input }: CountedInputProps) {
  const used = limit ? countCharacters(input.value) : 0;
  return <Input {...input} tally={limit && used > limit * 0.6 ? `${used}/${limit}` : undefined} />;
}

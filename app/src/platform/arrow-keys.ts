import type { KeyboardEvent } from 'react';

// `data-centre` is the map, whose markers are a group too.
const GROUPS = '[role=radiogroup], [role=tablist], [data-centre]';
const CHOICES = '[role=radio], [role=tab], [data-centre] :is(a, button)[tabindex]';

const choicesOf = (group: Element) => [
  ...group.querySelectorAll<HTMLElement>(`:is(${CHOICES}):not([aria-disabled=true])`),
];

/** A group is one stop of the Tab key: its chosen one, unless the focus is in it already. */
function keepOneStop(group: Element) {
  const choices = choicesOf(group);
  const find = (state: string) => choices.find((choice) => choice.matches(state));
  const stop = find(':focus') ?? find('[aria-checked=true], [aria-selected=true]') ?? choices[0];
  for (const choice of choices) choice.tabIndex = choice === stop ? 0 : -1;
}

addEventListener(
  'keydown',
  ({ key }) => key === 'Tab' && document.querySelectorAll(GROUPS).forEach(keepOneStop),
  { capture: true },
);

/** Arrows only move the focus: passing over a choice such as Open must not make it. */
export function stepInGroup(event: KeyboardEvent<HTMLElement>) {
  const group = event.currentTarget.closest(GROUPS);
  if (!group || event.altKey || event.metaKey) return;
  const choices = choicesOf(group);
  const at = choices.indexOf(event.currentTarget);
  const [before, after] = [at - 1, (at + 1) % choices.length];
  const targets: Record<string, number> = {
    ArrowLeft: before,
    ArrowUp: before,
    ArrowRight: after,
    ArrowDown: after,
    Home: 0,
    End: -1,
  };
  const to = targets[event.key];
  if (to === undefined) return;
  event.preventDefault();
  choices.at(to)?.focus();
}

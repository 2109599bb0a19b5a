import type { KeyboardEvent, MouseEvent } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';
import type * as native from './press';

const asClick = (event?: GestureResponderEvent) => event as MouseEvent | undefined;

export const isSecondTap: typeof native.isSecondTap = (event) => (asClick(event)?.detail ?? 0) > 1;

const ARROW_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** Arrows only move the focus: passing over a choice such as Open must not make it. */
function stepInGroup(event: KeyboardEvent<HTMLElement>) {
  const step = ARROW_STEPS[event.key];
  const group = event.currentTarget.closest('[role=radiogroup], [role=tablist]');
  if (!step || !group || event.altKey || event.metaKey) return;
  event.preventDefault();
  const choices = [...group.querySelectorAll<HTMLElement>('[role=radio], [role=tab]')];
  choices.at((choices.indexOf(event.currentTarget) + step) % choices.length)?.focus();
}

export const browserProps: typeof native.browserProps = ({ role, href, activate }) =>
  ({
    href,
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      stepInGroup(event);
      // react-native-web answers the space bar on buttons only.
      if (event.key !== ' ' || role === 'button' || role === 'link') return;
      event.preventDefault();
      if (!event.repeat) activate();
    },
  }) as unknown as PressableProps;

export const claimLink: typeof native.claimLink = (event) => {
  const click = asClick(event);
  if (click?.metaKey || click?.ctrlKey || click?.shiftKey) return false;
  click?.preventDefault();
  return true;
};

import type { KeyboardEvent, MouseEvent } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';
import { stepInGroup } from './arrow-keys';
import { followsTap } from './double-tap';
import type * as native from './press';

const asClick = (event?: GestureResponderEvent) => event as MouseEvent | undefined;

export const hasMouse = () => matchMedia('(pointer: fine)').matches;

/** Every browser counts the clicks of a mouse, but not all count taps. */
export const isSecondTap: typeof native.isSecondTap = (event) =>
  (asClick(event)?.detail ?? 0) > 1 || (!hasMouse() && followsTap(event));

export const browserProps: typeof native.browserProps = ({ role, href, repeatable, activate }) =>
  ({
    href,
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      stepInGroup(event);
      // A key held down would press whatever takes the focus next.
      if (event.key === 'Enter' && event.repeat && !repeatable) event.preventDefault();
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

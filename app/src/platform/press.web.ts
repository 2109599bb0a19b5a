import type { KeyboardEvent, MouseEvent } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';
import type * as native from './press';

const asClick = (event?: GestureResponderEvent) => event as MouseEvent | undefined;

export const isSecondTap: typeof native.isSecondTap = (event) => (asClick(event)?.detail ?? 0) > 1;

export const browserProps: typeof native.browserProps = ({ role, href, activate }) =>
  ({
    href,
    // react-native-web answers the space bar on buttons only.
    onKeyDown(event: KeyboardEvent) {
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

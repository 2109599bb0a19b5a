import type { GestureResponderEvent, PressableProps } from 'react-native';

export { followsTap as isSecondTap } from './double-tap';

/** What only a browser needs to know about a control. */
export const browserProps = (_control: {
  role: string;
  href?: string;
  repeatable?: boolean;
  activate: () => void;
}): PressableProps => ({});

/** Takes a press on a link for the router. False when the browser should open it elsewhere. */
export const claimLink = (_event?: GestureResponderEvent) => true;

/** Whether the member has a mouse and keys, as opposed to fingers alone. */
export const hasMouse = () => false;

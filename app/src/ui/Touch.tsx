import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { GestureResponderEvent, PressableProps, ViewProps } from 'react-native';
import { browserProps, claimLink, isSecondTap } from '@/platform/press';
import { openScreen } from './open-screen';
import { dismissToast } from './toast';
import { useAction } from './use-action';

export interface Press {
  /** If it returns a promise, the control is busy until that settles and shows its failure. */
  onPress?: () => unknown;
  /** A screen to open. */
  href?: string;
  /** Opens `href` otherwise than as a new screen. */
  open?: () => void;
  disabled?: boolean;
  /** Quick taps each count, as on a stepper. Otherwise a double tap acts once. */
  repeatable?: boolean;
  testID?: string;
}

interface Props extends Press, Omit<PressableProps, keyof Press | 'style' | 'children'> {
  style?: ViewProps['style'];
  /** Shown while pressed or hovered, in place of the usual fade. */
  activeStyle?: ViewProps['style'];
  children: ReactNode | ((busy: boolean) => ReactNode);
}

/** What every control is made of. */
export function Touch(props: Props) {
  const { onPress, href, open, repeatable, style, activeStyle, children, ...rest } = props;
  const role = props.role ?? (href ? 'link' : 'button');
  const { run, busy } = useAction(() => onPress?.());

  function activate(event?: GestureResponderEvent) {
    if (props.disabled || (href && !claimLink(event))) return;
    if (isSecondTap(event) && !repeatable) return;
    run();
    if (!href) return;
    dismissToast();
    if (open) open();
    else openScreen(href);
  }

  return (
    <Pressable
      {...rest}
      {...browserProps({ role, href, repeatable, activate })}
      role={role}
      aria-busy={busy}
      onPress={activate}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        (pressed || hovered) && (activeStyle ?? { opacity: pressed ? 0.7 : 1 }),
        props.disabled && { opacity: 0.45 },
      ]}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}

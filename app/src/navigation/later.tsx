import { memo, type ComponentType } from 'react';
import * as screens from './later-screens';

/** Memoised, because the router draws every mounted screen again at each navigation. */
export const later = (name: keyof typeof screens): ComponentType => memo(screens[name]);

/** A phone has every screen already. */
export const fetchLaterScreens = () => Promise.resolve();

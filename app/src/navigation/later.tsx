import type { ComponentType } from 'react';
import * as screens from './later-screens';

export const later = (name: keyof typeof screens): ComponentType => screens[name];

/** A phone has every screen already. */
export const fetchLaterScreens = () => Promise.resolve();

import { AppState } from 'react-native';
import { create } from 'zustand';

/** Whether the app is on screen. A system dialog over it makes it `inactive`, which still counts. */
export const useActive = create(() => AppState.currentState !== 'background');

AppState.addEventListener('change', (state) => useActive.setState(state !== 'background', true));

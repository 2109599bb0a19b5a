import type * as native from './page';
import './page.css';

export function setPageTitle(title: string) {
  document.title = title;
}

export function setPageLanguage(language: string) {
  document.documentElement.lang = language;
}

export const setPageColors: typeof native.setPageColors = ({ paper, teal }) => {
  document.documentElement.style.setProperty('--paper', paper);
  document.documentElement.style.setProperty('--teal', teal);
};

import type * as native from './page';
import './page.css';

export function setPageTitle(title: string) {
  document.title = title;
}

export function setPageLanguage(language: string) {
  document.documentElement.lang = language;
}

/** Unlike `display: none`, this keeps a tab's layout and scroll position for its return. */
export const outOfReach = { contentVisibility: 'hidden' };

/** For text in a box that hugs it, where the page's evened-out lines would leave a gap. */
export const fullLines = { textWrapStyle: 'auto' };

export const setPageColors: typeof native.setPageColors = ({ paper, teal }) => {
  document.documentElement.style.setProperty('--paper', paper);
  document.documentElement.style.setProperty('--teal', teal);
};

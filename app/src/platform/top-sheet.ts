/** In a browser, the sheet that is open above all others. */
export const topSheet = () => [...document.querySelectorAll('[aria-modal]')].at(-1);

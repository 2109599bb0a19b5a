/** Makes Back close a sheet, until the function returned is called. A phone's does so by itself. */
export const closeOnBack = (_close: () => void) => () => {};

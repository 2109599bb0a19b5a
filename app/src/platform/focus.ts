// A phone's navigator and modals move the focus by themselves, and a form moves it to a text field.

export const focusScreen = (_screen: unknown, _title: string) => {};
export const returnFocus = () => {};
export const focusFirstError = () => {};

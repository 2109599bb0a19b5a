:root {
  color-scheme: light dark;
  background: var(--paper);
  -webkit-font-smoothing: antialiased;
}

:focus-visible {
  outline: 2px solid var(--teal);
  outline-offset: 1px;
}

input:focus-visible,
textarea:focus-visible {
  outline-offset: -1px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

/* A double tap would select a control's label. */
:is([role='button'], [role='radio'], [role='checkbox'], [role='switch'], [role='tab']) {
  -webkit-user-select: none;
  user-select: none;
}

* {
  scrollbar-width: thin;
}

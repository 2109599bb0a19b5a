:root {
  color-scheme: light dark;
  background: var(--paper);
  -webkit-font-smoothing: antialiased;
  text-wrap-style: pretty;
}

h1,
h2 {
  text-wrap-style: balance;
}

textarea {
  text-wrap-style: auto;
}

:focus-visible {
  outline: 2px solid var(--teal);
  outline-offset: 1px;
}

input:focus-visible,
textarea:focus-visible {
  outline-offset: -1px;
}

/* A heading takes the focus only to be read out. */
h1:focus-visible {
  outline: none;
}

#announcements,
.skip button:not(:focus) {
  position: fixed;
  top: 0;
  padding: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.skip {
  z-index: 1;
  display: flex;
  height: 0;
  justify-content: center;
  align-items: flex-start;
}

.skip ~ .skip {
  align-items: flex-end;
}

.skip button {
  margin: 8px;
  padding: 12px 16px;
  border: 0;
  border-radius: 24px;
  background: var(--teal);
  color: var(--paper);
  font:
    600 0.875rem / 1.25rem Figtree,
    sans-serif;
}

/* A double tap would select a control's label. */
:is([role='button'], [role='radio'], [role='checkbox'], [role='switch'], [role='tab']) {
  -webkit-user-select: none;
  user-select: none;
}

* {
  scrollbar-width: thin;
}

/* The bar takes a strip of its own above the app, so it never covers a control. */
body {
  display: flex;
  flex-direction: column;
}

body > #root {
  flex: 1;
  height: auto;
  min-height: 0;
}

#demo-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 4px;
  padding: env(safe-area-inset-top) 8px 0;
  background: #1f2430;
  color: #fbf7f1;
  font:
    600 0.8125rem/1.3 Figtree,
    system-ui,
    sans-serif;
}

#demo-bar > div:not([hidden]) {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 4px;
}

#demo-tools {
  flex: 1 1 720px;
  min-width: 0;
}

/* A 30-point pill inside a 44-point target. */
#demo-bar button {
  position: relative;
  isolation: isolate;
  min-width: 44px;
  min-height: 44px;
  padding: 0 10px;
  border: 0;
  outline: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

#demo-bar button::before {
  content: '';
  position: absolute;
  inset: 7px 0;
  z-index: -1;
  border-radius: 15px;
}

#demo-bar div button::before {
  background: #383f50;
}

#demo-bar button:is(:hover, :active)::before {
  background: #4d566b;
}

#demo-bar button:focus-visible::before {
  outline: 2px solid #f2a33a;
}

#demo-bar button[aria-disabled='true'] {
  opacity: 0.6;
  cursor: progress;
}

#demo-bar > button {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 8px;
}

#demo-bar > button::after {
  content: '';
  width: 5px;
  height: 5px;
  border: solid;
  border-width: 0 2px 2px 0;
  transform: translateY(-2px) rotate(45deg);
}

#demo-bar > button[aria-expanded='true']::after {
  transform: translateY(2px) rotate(225deg);
}

#demo-bar strong {
  color: #f2a33a;
}

#demo-bar time {
  font-variant-numeric: tabular-nums;
}

#demo-bar p {
  flex: 1 1 280px;
  margin: 0 8px 8px;
  font-size: 0.75rem;
}

#demo-status {
  order: 1;
  color: #cfd3dc;
  font-weight: 400;
}

#demo-guide {
  color: #f7c27a;
}

/* Out of sight, but still read out when it changes. */
#demo-guide:empty,
#demo-status.unseen {
  position: absolute;
  clip-path: inset(50%);
}

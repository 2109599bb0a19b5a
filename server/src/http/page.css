@font-face {
  font-family: Figtree;
  font-weight: 300 900;
  font-display: swap;
  src: url(/figtree.woff2);
}
:root {
  color-scheme: light dark;
  --paper: #fbf7f1;
  --card: #fff;
  --ink: #1f2430;
  --soft: #5a6070;
  --line: #e6dfd3;
  --teal: #0b7268;
  --on-teal: #fff;
  --danger: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --paper: #14171e;
    --card: #1e222c;
    --ink: #f4efe6;
    --soft: #a9aebb;
    --line: #343b4a;
    --teal: #5ccfc0;
    --on-teal: #0c1f1d;
    --danger: #ff9c94;
  }
}
* {
  box-sizing: border-box;
}
body {
  margin: 0 auto;
  max-width: 40rem;
  padding: 24px 16px;
  background: var(--paper);
  color: var(--ink);
  font:
    1.0625rem/1.55 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  font-weight: 700;
  font-size: 1.25rem;
  text-decoration: none;
}
header a::before {
  content: '';
  width: 36px;
  height: 36px;
  border-radius: 10px;
  background: url(/icons/192.png) center / cover;
}
main {
  margin: 20px 0;
  padding: clamp(16px, 5vw, 24px);
  background: var(--card);
  border: 1px solid var(--line);
  border-radius: 16px;
}
h1 {
  margin: 0 0 12px;
  font-size: clamp(1.25rem, 7.5vw, 1.75rem);
  line-height: 1.2;
}
h2 {
  margin: 24px 0 4px;
  font-size: 1.125rem;
}
p {
  margin: 0 0 12px;
}
a {
  color: var(--teal);
}
:focus-visible {
  outline: 2px solid var(--teal);
  outline-offset: 2px;
}
footer {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
  font-size: 0.9375rem;
}
footer a {
  padding: 10px 0;
  color: var(--soft);
}
label {
  display: block;
  margin: 16px 0 4px;
  font-weight: 600;
}
input {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--soft);
  border-radius: 12px;
  background: var(--paper);
  color: inherit;
  font: inherit;
}
input[aria-invalid='true'] {
  border-color: var(--danger);
}
.button {
  display: block;
  width: 100%;
  margin-top: 16px;
  padding: 12px 20px;
  border: 0;
  border-radius: 26px;
  background: var(--teal);
  color: var(--on-teal);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.quiet {
  margin-top: 4px;
  background: none;
  color: var(--teal);
}
.button.danger {
  background: var(--danger);
}
.soft {
  color: var(--soft);
}
.error {
  margin-top: 8px;
  color: var(--danger);
}

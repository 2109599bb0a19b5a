import { tabValue } from './tab-value.ts';
import { isTextName, language, text, type TextName } from './texts.ts';
import { lead } from './time.ts';
import { skips, tools, type Tool } from './tools.ts';

const CLOCK_TICK_MS = 10_000;

const unfolded = tabValue('unfolded', matchMedia('(min-width: 900px)').matches);
let said: TextName = 'hint';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: Node[]
) {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

const buttons = new Map<HTMLButtonElement, Tool>();

function toolButton(tool: Tool) {
  const button = element('button', { onclick: () => void press(tool) });
  buttons.set(button, tool);
  return button;
}

const name = element('strong', {});
const clock = element('time', {});
const fold = element('button', { onclick: () => void unfolded.set(!unfolded.get()) }, name, clock);
const skipGroup = element('div', { role: 'group' }, ...skips.map(toolButton));
const status = element('p', { ariaLive: 'polite' });
const drawer = element(
  'div',
  { id: 'demo-tools' },
  element('div', {}, ...tools.map(toolButton)),
  status,
);
const bar = element('aside', { id: 'demo-bar' }, fold, skipGroup, drawer);

function render() {
  bar.ariaLabel = name.textContent = text('demo');
  clock.textContent = new Date(Date.now() + lead.get()).toLocaleTimeString(language(), {
    timeStyle: 'short',
    hourCycle: 'h23',
  });
  fold.ariaExpanded = String(unfolded.get());
  drawer.hidden = !unfolded.get();
  skipGroup.ariaLabel = skipGroup.title = text('skipTime');
  for (const [button, tool] of buttons) button.textContent = text(tool.label());
  // Writing the same words again would have a screen reader repeat them.
  if (status.textContent !== text(said)) status.textContent = text(said);
}

function setBusy(busy: boolean) {
  bar.ariaBusy = String(busy);
  for (const button of buttons.keys()) button.ariaDisabled = String(busy);
}

export function showFailure(error: unknown) {
  said = error instanceof Error && isTextName(error.message) ? error.message : 'failed';
  void unfolded.set(true);
}

async function press(tool: Tool) {
  if (bar.ariaBusy === 'true') return;
  setBusy(true);
  try {
    said = (await tool.use()) ?? 'hint';
  } catch (error) {
    showFailure(error);
  }
  setBusy(false);
  render();
}

export function drawBar() {
  fold.setAttribute('aria-controls', drawer.id);
  unfolded.subscribe(render);
  lead.subscribe(render);
  new MutationObserver(render).observe(document.documentElement, { attributeFilter: ['lang'] });
  setInterval(render, CLOCK_TICK_MS);
  render();
  document.body.prepend(bar);
}

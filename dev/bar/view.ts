import { advice, progress } from './guide.ts';
import { tabValue } from './tab-value.ts';
import { isTextName, language, languageChanged, text, type TextName } from './texts.ts';
import { lead } from './time.ts';
import { skips, tools, type Tool } from './tools.ts';

const CLOCK_TICK_MS = 10_000;

const unfolded = tabValue('unfolded', matchMedia('(min-width: 900px)').matches);
let said: { name: TextName; time?: string; failed?: boolean } = { name: 'hint' };

const timeNow = () =>
  new Date(Date.now() + lead.get()).toLocaleTimeString(language(), {
    timeStyle: 'short',
    hourCycle: 'h23',
  });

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
const drawer = element('div', { id: 'demo-tools' }, ...tools.map(toolButton));
const status = element('p', { id: 'demo-status', ariaLive: 'polite' });
const nextStep = element('p', { id: 'demo-guide', ariaLive: 'polite' });
const bar = element('aside', { id: 'demo-bar' }, fold, skipGroup, drawer, status, nextStep);

/** Writing the same words again would have a screen reader repeat them. */
function say(line: HTMLElement, words: string) {
  if (line.textContent !== words) line.textContent = words;
}

function render() {
  bar.ariaLabel = name.textContent = text('demo');
  bar.lang = language();
  clock.textContent = timeNow();
  fold.ariaExpanded = String(unfolded.get());
  drawer.hidden = !unfolded.get();
  skipGroup.ariaLabel = skipGroup.title = text('skipTime');
  for (const [button, tool] of buttons) button.textContent = text(tool.label());
  say(status, text(said.name).replace('{time}', said.time ?? ''));
  status.classList.toggle('unseen', !unfolded.get() && !said.failed);
  const step = advice();
  say(nextStep, step ? text(step) : '');
}

function setBusy(busy: boolean) {
  bar.ariaBusy = String(busy);
  for (const button of buttons.keys()) button.ariaDisabled = String(busy);
}

export function showFailure(error: unknown) {
  const name = error instanceof Error && isTextName(error.message) ? error.message : 'failed';
  said = { name, failed: true };
  render();
}

async function press(tool: Tool) {
  if (bar.ariaBusy === 'true') return;
  setBusy(true);
  try {
    said = { name: (await tool.use()) ?? 'hint', time: timeNow() };
  } catch (error) {
    showFailure(error);
  }
  setBusy(false);
  render();
}

export function drawBar() {
  fold.setAttribute('aria-controls', drawer.id);
  for (const shown of [unfolded, lead, progress, languageChanged]) shown.subscribe(render);
  setInterval(render, CLOCK_TICK_MS);
  render();
  document.body.prepend(bar);
}

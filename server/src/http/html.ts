import escapeHtml from 'escape-html';

/** Markup that is safe to put in a page as it is. */
export class Html {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}

type Piece = Html | string | number | false | null | undefined | readonly Piece[];

function render(piece: Piece): string {
  if (piece instanceof Html) return piece.markup;
  if (typeof piece === 'string' || typeof piece === 'number') return escapeHtml(String(piece));
  return piece ? piece.map(render).join('') : '';
}

/** A template in which every value stays text, unless it is itself such a template. */
export const html = (strings: TemplateStringsArray, ...pieces: Piece[]) =>
  new Html(String.raw({ raw: strings }, ...pieces.map(render)));

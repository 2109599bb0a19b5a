import type { Line, Position } from '../shapes.ts';
import type { Member } from './elements.ts';

const MISSING = -1;

/** Ids in the order they came. A Map would take five times the memory, and stops at 16 million. */
class IdList {
  readonly ids: number[] = [];
  #ascending?: Uint32Array;

  find(id: number) {
    const { ids } = this;
    if (this.#ascending?.length !== ids.length) {
      this.#ascending = Uint32Array.from(ids.keys()).sort((a, b) => ids[a]! - ids[b]!);
    }
    let low = 0;
    let high = ids.length - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      const at = this.#ascending[middle]!;
      if (ids[at] === id) return at;
      if (ids[at]! < id) low = middle + 1;
      else high = middle - 1;
    }
    return MISSING;
  }
}

/** The nodes and ways read so far, kept flat, since later ways and relations name them by id. */
export class GeometryStore {
  #nodes = new IdList();
  #lngs: number[] = [];
  #lats: number[] = [];
  #ways = new IdList();
  #wayNodes: number[] = [];
  #wayStarts = [0];

  get nodeCount() {
    return this.#lngs.length;
  }

  addNode(id: number, lng: number, lat: number) {
    this.#nodes.ids.push(id);
    this.#lngs.push(lng);
    this.#lats.push(lat);
  }

  /** Keeps a way if any of its nodes was kept, and gives the means to draw it. */
  addWay(id: number, refs: number[]): (() => Line[]) | undefined {
    const nodes = refs.map((ref) => this.#nodes.find(ref));
    if (nodes.every((node) => node === MISSING)) return;
    this.#ways.ids.push(id);
    this.#wayStarts.push(this.#wayNodes.push(...nodes));
    return () => this.#lines(nodes);
  }

  linesOf({ type, ref }: Member): Line[] {
    if (type === 'node') return this.#lines([this.#nodes.find(ref)]);
    const way = type === 'way' ? this.#ways.find(ref) : MISSING;
    if (way === MISSING) return [];
    return this.#lines(this.#wayNodes.slice(this.#wayStarts[way], this.#wayStarts[way + 1]));
  }

  positions() {
    return this.#lngs.keys().map((node) => this.#position(node));
  }

  #position(node: number): Position {
    return [this.#lngs[node]!, this.#lats[node]!];
  }

  /** A way that leaves the extract and comes back is several lines. */
  #lines(nodes: number[]): Line[] {
    const lines: Line[] = [[]];
    for (const node of nodes) {
      if (node === MISSING) lines.push([]);
      else lines.at(-1)!.push(this.#position(node));
    }
    return lines.filter((line) => line.length > 0);
  }
}

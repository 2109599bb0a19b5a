/** Slices of at most `size` items. The default suits one SQL statement on either engine. */
export function* chunks<Item>(items: Item[], size = 500) {
  for (let at = 0; at < items.length; at += size) yield items.slice(at, at + size);
}

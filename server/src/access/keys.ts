/** Members' keys as rows give them: repeated, and null where a member was deleted. */
export type Keys = Iterable<number | null | undefined>;

export const distinct = (keys: Keys) => [...new Set(keys)].filter((key) => typeof key === 'number');

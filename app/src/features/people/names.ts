export { nameOf } from '#core/people/names.ts';

/** Matches `name` alone or followed by details, as in a row named "title, caption, value". */
export function createNamePattern(name: string | RegExp): RegExp {
  if (typeof name !== 'string') return name;
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}($|, )`);
}

/** Matches an accessible name by its first words. `text` is not escaped. */
export function startsWith(text: string): RegExp {
  return new RegExp(`^${text}`);
}

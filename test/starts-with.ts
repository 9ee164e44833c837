/** Matches an accessible name by its first words. `text` holds no regular expression syntax. */
export function startsWith(text: string): RegExp {
  return new RegExp(`^${text}`);
}

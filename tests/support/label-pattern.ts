/** Matches an accessible name that is `label`, or `label` followed by a comma or a count in parentheses. */
export function createLabelPattern(label: string): RegExp {
  return new RegExp(`^${label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,| \\(|$)`);
}

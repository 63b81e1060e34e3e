import { Refusal } from './problems';

/** What a form showed in its fields before they were edited, by the API's names. */
export type Seen = Record<string, string | number | boolean | null>;

/**
 * The part of an edit to write over a record that may have changed since the form was opened. A
 * field left as it was seen is not written, and one that both sides changed is refused.
 */
export function editedFields<Edit extends object>(
  current: object,
  edit: Edit,
  seen: Seen = {},
): Partial<Edit> {
  const edited = Object.entries(edit).filter(([name, value]) => value !== seen[name]);
  for (const [name, value] of edited) {
    const now = (current as Record<string, unknown>)[name];
    const isChecked = name in seen && name in current;
    if (isChecked && now !== seen[name] && now !== value) {
      throw new Refusal('changed_elsewhere', name);
    }
  }
  return Object.fromEntries(edited) as Partial<Edit>;
}

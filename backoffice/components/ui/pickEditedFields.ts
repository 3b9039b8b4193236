/** Sending only the edited fields keeps a save from undoing another administrator's change. */
export function pickEditedFields<Values extends object>(
  form: { isDirty(field: string): boolean },
  values: Values,
): Partial<Values> {
  const editedEntries = Object.entries(values).filter(([field]) => form.isDirty(field));
  return Object.fromEntries(editedEntries) as Partial<Values>;
}

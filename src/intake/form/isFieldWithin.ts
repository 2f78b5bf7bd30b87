/** True when `field` is `parentField` or a part of it, such as a procedure's note. */
export function isFieldWithin(field: string, parentField: string): boolean {
  return field === parentField || field.startsWith(`${parentField}.`);
}

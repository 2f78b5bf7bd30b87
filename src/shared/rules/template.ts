const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

export function listPlaceholders(template: string): string[] {
  return Array.from(template.matchAll(PLACEHOLDER_PATTERN), ([placeholder]) =>
    placeholder.slice(1, -1),
  );
}

/** Replaces each `{name}` in one pass, so that braces inside a value stay text. */
export function fillTemplate(template: string, values: Record<string, string>): string {
  return template.replace(
    PLACEHOLDER_PATTERN,
    (placeholder, name: string) => values[name] ?? placeholder,
  );
}

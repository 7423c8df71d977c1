export type TextRule = { label: string; maxLength: number; required?: boolean };

export function textError(text: string, { label, maxLength, required }: TextRule) {
  const length = [...text.trim()].length;
  if (required && length === 0) return `${label} is required`;
  if (length > maxLength) return `At most ${maxLength} characters; this has ${length}`;
  return undefined;
}

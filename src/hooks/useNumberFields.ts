import { useState } from 'react';
import { readFields, textsOf, type FieldRules } from '../domain/numbers/readFields';

export function useNumberFields<Rules extends FieldRules>(rules: Rules) {
  const [texts, setTexts] = useState(() => textsOf(rules));
  const onChange = (name: keyof Rules, text: string) =>
    setTexts((current) => ({ ...current, [name]: text }));
  return { rules, texts, onChange, ...readFields(rules, texts) };
}

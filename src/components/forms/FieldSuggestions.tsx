import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import { PillGroup } from '../PillGroup';

interface FieldSuggestionsProps {
  name: string;
  suggestions: readonly string[];
}

/** Fills the text field `name` with one tap. */
export function FieldSuggestions({ name, suggestions }: FieldSuggestionsProps): ReactElement {
  const { input } = useField<string>(name);
  return (
    <PillGroup
      value={input.value}
      onChange={input.onChange}
      choices={suggestions.map(suggestion => ({ value: suggestion, label: suggestion }))}
    />
  );
}

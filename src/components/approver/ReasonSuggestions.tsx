import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../ui/Chip';

export interface ReasonSuggestion {
  label: string;
  sentence: string;
}

interface ReasonSuggestionsProps {
  suggestions: ReasonSuggestion[];
  reason: string;
  onChange: (reason: string) => void;
}

function toggleSentence(reason: string, sentence: string): string {
  const parts = reason.includes(sentence) ? reason.split(sentence) : [reason, sentence];
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join(' ');
}

/** Each chip adds its sentence to `reason` or removes it, and keeps the rest of the text. */
export function ReasonSuggestions({
  suggestions,
  reason,
  onChange,
}: ReasonSuggestionsProps): ReactElement {
  return (
    <View className="-mt-1.5 flex-row flex-wrap gap-x-2">
      {suggestions.map(({ label, sentence }) => (
        <Chip
          key={label}
          label={label}
          isHighlighted={reason.includes(sentence)}
          onPress={() => onChange(toggleSentence(reason, sentence))}
        />
      ))}
    </View>
  );
}

import type { ReactElement } from 'react';

import { Text } from '../ui/Text';
import { TintedCard } from '../ui/TintedCard';
import type { Tone } from '../ui/tones';

export interface PlanNotice {
  tone: Tone;
  title: string;
  text: string | null;
}

/** Renders nothing without `text`. */
export function PlanNoticeCard({ tone, title, text }: PlanNotice): ReactElement | null {
  if (!text) return null;
  return (
    <TintedCard tone={tone} aria-live="polite" className="gap-1 p-3.5">
      <Text role="heading" variant="label" color={tone === 'prohibited' ? 'prohibitedLight' : tone}>
        {title}
      </Text>
      <Text selectable>{text}</Text>
    </TintedCard>
  );
}

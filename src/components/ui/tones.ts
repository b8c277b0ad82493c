/** Tailwind only generates classes that appear in full, so each tone is written out. */
export const TINT_CLASSES = {
  accent: 'border-accent/tintBorder bg-accent/tint',
  allowed: 'border-allowed/tintBorder bg-allowed/tint',
  approvalRequired: 'border-approvalRequired/tintBorder bg-approvalRequired/tint',
  prohibited: 'border-prohibited/tintBorder bg-prohibited/tint',
  notice: 'border-notice/tintBorder bg-notice/tint',
  plan: 'border-plan/tintBorder bg-plan/tint',
  textSecondary: 'border-textSecondary/tintBorder bg-textSecondary/tint',
} as const;

export type Tone = keyof typeof TINT_CLASSES;

export const FILL_CLASSES: Record<Tone, string> = {
  accent: 'bg-accent',
  allowed: 'bg-allowed',
  approvalRequired: 'bg-approvalRequired',
  prohibited: 'bg-prohibited',
  notice: 'bg-notice',
  plan: 'bg-plan',
  textSecondary: 'bg-textSecondary',
};

/** The surface of a control that floats over the map or the screen background. */
export const FLOATING_CLASSES = 'border border-text/15 bg-surface';

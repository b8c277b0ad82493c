import { applyOpacity } from '../../../src/constants/theme';
import type { GlassBackdropProps } from '../../../src/platform/adapters';

export function PreviewGlassBackdrop({ borderRadiusPx }: GlassBackdropProps) {
  return (
    <div
      className="glass-backdrop"
      style={{ borderRadius: borderRadiusPx, backgroundColor: applyOpacity('surface', 0.86) }}
    />
  );
}

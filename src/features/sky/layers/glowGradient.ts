export interface GlowColors {
  coreColor: string;
  haloColor: string;
}

interface GradientStop {
  offset: number;
  color: string;
  opacity: number;
}

export function listGlowStops({ coreColor, haloColor }: GlowColors): GradientStop[] {
  return [
    { offset: 0.11, color: coreColor, opacity: 1 },
    { offset: 0.18, color: haloColor, opacity: 0.95 },
    { offset: 0.27, color: haloColor, opacity: 0.42 },
    { offset: 0.44, color: haloColor, opacity: 0.15 },
    { offset: 0.7, color: haloColor, opacity: 0.04 },
    { offset: 1, color: haloColor, opacity: 0 },
  ];
}

import type { ColorName } from '@/constants/tokens';

export const TONES = {
  success: { surface: 'bg-success-surface', color: 'success' },
  danger: { surface: 'bg-danger-surface', color: 'danger' },
  notice: { surface: 'bg-tint', color: 'ink' },
  neutral: { surface: 'bg-unavailable', color: 'secondary' },
} satisfies Record<string, { surface: string; color: ColorName }>;

export type Tone = keyof typeof TONES;

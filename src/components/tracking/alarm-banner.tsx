import type { ReactNode } from 'react';

export function AlarmBanner(): ReactNode {
  return null;
}

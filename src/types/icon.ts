import type { ComponentType } from 'react';

export interface IconProps {
  size: number;
  color: string;
  strokeWidth?: number;
}

/** A Lucide icon or `CloverMark`. */
export type IconComponent = ComponentType<IconProps>;

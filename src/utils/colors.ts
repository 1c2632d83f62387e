/** Adds an alpha channel to a `#RRGGBB` color. `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alphaDigits = Math.round(opacity * 255).toString(16);
  return color + alphaDigits.padStart(2, '0');
}

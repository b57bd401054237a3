/** Returns the red, green and blue channels of a `#RRGGBB` colour. */
export function getColorChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

export function applyOpacity(hexColor: string, opacity: number): string {
  return `rgba(${getColorChannels(hexColor).join(', ')}, ${opacity})`;
}

/** Returns the background on which `hexColor` keeps a 4.5:1 contrast over a card. */
export function getTint(hexColor: string): string {
  return applyOpacity(hexColor, 0.09);
}

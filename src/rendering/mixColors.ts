const CHANNEL_OFFSETS = [1, 3, 5];

/** Interpolates between two `#RRGGBB` colors. */
export function mixColors(fromColor: string, toColor: string, fraction: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const from = parseInt(fromColor.slice(offset, offset + 2), 16);
    const to = parseInt(toColor.slice(offset, offset + 2), 16);
    const channel = Math.round(from + (to - from) * fraction);
    return channel.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

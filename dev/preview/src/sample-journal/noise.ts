/** A deterministic value in [0, 1) for `index`. Each `channel` gives an independent sequence. */
export function getNoise(index: number, channel: number): number {
  const value = Math.sin(index * 12.9898 + channel * 78.233) * 43_758.5453;
  return value - Math.floor(value);
}

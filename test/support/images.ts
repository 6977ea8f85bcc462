import sharp from 'sharp';

/** Returns a JPEG of noise, which compresses worse than any photograph. */
export function createJpeg(width, height) {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };
  return sharp({ create: { width, height, channels: 3, background: 'black', noise } })
    .jpeg()
    .toBuffer();
}

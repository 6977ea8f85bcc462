/** Returns `byteCount` bytes that start with the JPEG signature. */
export function createJpegBytes(byteCount) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), Buffer.alloc(byteCount - 3, 1)]);
}

export function createPhoto(fullByteCount = 2000, thumbnailByteCount = 200) {
  return {
    full: createJpegBytes(fullByteCount).toString('base64'),
    thumbnail: createJpegBytes(thumbnailByteCount).toString('base64'),
  };
}

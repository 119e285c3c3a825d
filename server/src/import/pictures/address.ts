export const picturesRoute = '/pictures/';

export function hasPictureEnding(path: string): boolean {
  return /\.(?:jpe?g|png|webp|avif|gif|tiff?|svg)$/i.test(path);
}

/** Whether a cell names a picture file beside the feed, and not an address or a site's own path. */
export function isPicturePath(text: string): boolean {
  return text !== '' && !/^(?:[a-z][a-z\d+.-]*:|\/)/i.test(text) && hasPictureEnding(text);
}

/** An address that a phone may load. The server never does. */
export function webAddress(text: string): string | null {
  return /^https?:\/\/[^\s/]/i.test(text) && text.length <= 2000 ? text : null;
}

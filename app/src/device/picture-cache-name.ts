/** Where the service worker keeps the pictures that she has seen. */
export const pictureCacheName = 'pictures';

export function createMemoryPhotos() {
  const prefetchedUrls = new Set<string>();
  return {
    prefetchedUrls,
    async prefetchImage(url: string) {
      prefetchedUrls.add(url);
      return true;
    },
  };
}

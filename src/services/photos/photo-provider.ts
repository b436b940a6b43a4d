export interface PhotoProvider {
  /** Downloads `url` into the disk cache that image views read. Resolves with false on failure. */
  prefetchImage(url: string): Promise<boolean>;
}

import type { SkImage } from "@shopify/react-native-skia";
import { LRUCache } from "lru-cache";

export interface ImageLease {
  image: SkImage;
  release(): void;
}

interface CacheEntry {
  image: SkImage;
  /** The cache holds one reference, and each lease another. */
  referenceCount: number;
}

function releaseEntry(entry: CacheEntry): void {
  entry.referenceCount -= 1;
  if (entry.referenceCount === 0) {
    entry.image.dispose();
  }
}

/** A bounded cache that disposes of an image once it is evicted and no longer on screen. */
export class ImageCache {
  private readonly entries: LRUCache<string, CacheEntry>;

  constructor(maxBytes: number) {
    this.entries = new LRUCache({
      maxSize: maxBytes,
      sizeCalculation: ({ image }) =>
        Math.min(maxBytes, 4 * image.width() * image.height()),
      dispose: releaseEntry,
    });
  }

  get byteCount(): number {
    return this.entries.calculatedSize;
  }

  async acquireImage(
    key: string,
    createImage: () => Promise<SkImage>,
  ): Promise<ImageLease> {
    const entry = this.entries.get(key) ?? {
      image: await createImage(),
      referenceCount: 1,
    };
    entry.referenceCount += 1;
    this.entries.set(key, entry);
    return { image: entry.image, release: () => releaseEntry(entry) };
  }
}

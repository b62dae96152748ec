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

function leaseEntry(entry: CacheEntry): ImageLease {
  entry.referenceCount += 1;
  return { image: entry.image, release: () => releaseEntry(entry) };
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

  acquireImage(key: string): ImageLease | undefined {
    const entry = this.entries.get(key);
    return entry && leaseEntry(entry);
  }

  /** Takes ownership of `image`. */
  addImage(key: string, image: SkImage): ImageLease {
    const entry = { image, referenceCount: 1 };
    const lease = leaseEntry(entry);
    this.entries.set(key, entry);
    return lease;
  }
}

/** The image view's own cache of pictures that it loaded from the network. */
export interface ImageCache {
  clear(): Promise<void>;
}

export interface PhotoStore {
  /** Resolves once the bytes would survive a power cut. */
  put(name: string, bytes: Uint8Array): Promise<void>;
  get(name: string): Promise<Buffer | null>;
  /** A missing file is no error. */
  delete(name: string): Promise<void>;
}

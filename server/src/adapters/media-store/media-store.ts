export interface StoredObject {
  key: string;
  modifiedAt: Date;
}

/** Stores photo bytes by key, such as `<uuid>.jpg` or `<uuid>.thumbnail.jpg`. */
export interface MediaStore {
  /** Resolves once `bytes` is durable. The write is atomic: a failure leaves no partial object. */
  writeObject(key: string, bytes: Buffer): Promise<void>;
  /** @throws MediaNotFoundError if no object has `key`. */
  readObject(key: string): Promise<Buffer>;
  /** @throws MediaNotFoundError if no object has `sourceKey`. */
  copyObject(sourceKey: string, targetKey: string): Promise<void>;
  /** Succeeds if no object has `key`. */
  deleteObject(key: string): Promise<void>;
  /** Yields every object in unspecified order, in constant memory. */
  listObjects(): AsyncIterable<StoredObject>;
}

export class MediaNotFoundError extends Error {
  constructor(key: string, options?: ErrorOptions) {
    super(`No media object has key=${key}`, options);
    this.name = 'MediaNotFoundError';
  }
}

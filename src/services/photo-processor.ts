export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface ProcessedPhoto extends LocalPhoto {
  /** From 0 (black) to 1 (white). */
  meanLuminance: number;
}

export interface PhotoProcessor {
  /** Replaces the temporary file at `uri` with an upright JPEG. A smaller photo is not enlarged. */
  processPhoto(uri: string, maxLongEdge: number): Promise<ProcessedPhoto>;
}

/** An axis-aligned rectangle in 0-1 coordinates of a photo. */
export interface Box {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** A changed region, in coordinates of the upright check photo. */
export interface Finding extends Box {
  severity: 'minor' | 'major';
  label: 'region_changed' | 'view_mismatch';
}

export interface ComparisonInput {
  /** Encoded bytes of the normalized reference photo. */
  reference: Uint8Array;
  /** Encoded bytes of the normalized check photo. */
  check: Uint8Array;
  /** Regions excluded from findings and score, in coordinates of the reference photo. */
  ignoreRegions: Box[];
}

export interface ComparisonResult {
  /** 1 - changed area / compared area. */
  score: number;
  findings: Finding[];
  /** Row-major 3x3 homography from 0-1 reference to 0-1 check coordinates; null on view_mismatch. */
  transform: number[] | null;
}

export interface ImageComparer {
  compareImages(input: ComparisonInput): Promise<ComparisonResult>;
}

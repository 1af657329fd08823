import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/lib/api';
import { MediaImage } from '@/lib/media';

import { getAlignmentLayers } from './alignment-layers';

export type Reference = Schemas['StoredPhoto'] & Pick<Schemas['CheckPhoto'], 'transform'>;

interface AlignedReferenceProps {
  reference: Reference;
  label: string;
  frame: { width: number; height: number };
}

/** Warps `reference` onto the check photo's `frame`. Without a transform, it is centred inside the frame. */
export function AlignedReference({ reference, label, frame }: AlignedReferenceProps): ReactElement {
  const aspectRatio = reference.width / reference.height;
  const width = Math.min(frame.width, frame.height * aspectRatio);
  const size = { width, height: width / aspectRatio };
  const layers = reference.transform ? getAlignmentLayers(reference.transform, size, frame) : [];

  return (
    <View style={[styles.frame, frame]}>
      {layers.reduceRight(
        (content, transform) => (
          <View style={[size, { transform }]}>{content}</View>
        ),
        <MediaImage
          mediaKey={reference.mediaKey}
          mediaSize="full"
          label={label}
          aspectRatio={aspectRatio}
          cornerRadius={0}
          style={size}
        />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});

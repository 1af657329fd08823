import { Image } from 'expo-image';
import { useEffect, useImperativeHandle, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraViewProps } from '@/services/camera';

import { DevButton } from './dev-button';
import { SAMPLE_KINDS, type SampleKind } from './sample-photos';

interface FakeCameraViewProps extends Pick<CameraViewProps, 'ref' | 'onReady'> {
  sampleUri: string;
  sampleKind: SampleKind;
  onSelectSample: (kind: SampleKind) => void;
  onDenyPermission: () => void;
}

export function FakeCameraView(props: FakeCameraViewProps): ReactNode {
  const { ref, onReady, sampleUri, sampleKind, onSelectSample, onDenyPermission } = props;
  const [isFrameLandscape, setIsFrameLandscape] = useState(false);
  const [isSampleLandscape, setIsSampleLandscape] = useState(false);

  useImperativeHandle(ref, () => ({ takePhoto: async () => sampleUri }));
  useEffect(() => onReady(), [onReady]);

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => setIsFrameLandscape(layout.width > layout.height)}
    >
      <Image
        source={{ uri: sampleUri }}
        contentFit="contain"
        style={[StyleSheet.absoluteFill, isSampleLandscape !== isFrameLandscape && styles.rotated]}
        onLoad={({ source }) => setIsSampleLandscape(source.width > source.height)}
      />
      <View style={styles.controls}>
        {SAMPLE_KINDS.map((kind) => (
          <DevButton
            key={kind}
            label={kind}
            accessibilityLabel={`Sample: ${kind}`}
            isSelected={kind === sampleKind}
            onPress={() => onSelectSample(kind)}
          />
        ))}
        <DevButton label="deny" accessibilityLabel="Deny permission" isSelected={false} onPress={onDenyPermission} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, justifyContent: 'center', alignItems: 'flex-start' },
  // What the preview shows once the user has turned the phone.
  rotated: { transform: [{ rotate: '90deg' }, { scale: 4 / 3 }] },
  controls: { gap: 4, marginLeft: 4 },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';

import { Photo, useElementSize, type Box } from '@/design';
import type { Schemas } from '@/lib/api';
import { useReferenceSource } from '@/lib/upload-queue';

import { applyDrag, type Drag } from './apply-drag';
import { RegionBox } from './region-box';

interface RegionCanvasProps {
  shot: Schemas['SnapshotShot'];
  regions: Box[];
  onChange: (regions: Box[]) => void;
}

export function RegionCanvas({ shot, regions, onChange }: RegionCanvasProps): ReactElement {
  const getReferenceSource = useReferenceSource();
  const { width: maxWidth, height: maxHeight, onLayout } = useElementSize();
  const [drag, setDrag] = useState<Drag>();
  const aspectRatio = shot.width / shot.height;
  const width = Math.min(maxWidth, maxHeight * aspectRatio);
  const height = width / aspectRatio;

  function getDrag({ x, y, translationX, translationY }: PanGestureHandlerEventPayload): Drag {
    return {
      start: { x: (x - translationX) / width, y: (y - translationY) / height },
      end: { x: x / width, y: y / height },
    };
  }

  const panGesture = Gesture.Pan()
    .withTestId('region-drag')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onUpdate((event) => setDrag(getDrag(event)))
    .onEnd((event) => onChange(applyDrag(regions, getDrag(event))))
    .onFinalize(() => setDrag(undefined));

  return (
    <View onLayout={onLayout} style={styles.container}>
      <GestureDetector gesture={panGesture}>
        <View collapsable={false} style={{ width, height }}>
          <Photo source={getReferenceSource(shot.mediaKey, 'medium')} aspectRatio={aspectRatio} label={shot.caption} />
          {(drag ? applyDrag(regions, drag) : regions).map((region, index) => (
            <RegionBox
              key={index}
              region={region}
              number={index + 1}
              onChange={(nextRegion) => onChange(regions.map((other) => (other === region ? nextRegion : other)))}
            />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

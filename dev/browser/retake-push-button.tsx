import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showToast } from '@/design';
import { getErrorMessage, type ApiClient } from '@/lib/api';

import { DevButton } from '../fakes/dev-button';
import type { FakePushGateway } from '../fakes/fake-push-gateway';

interface RetakePushButtonProps {
  apiClient: ApiClient;
  pushGateway: FakePushGateway;
}

/** Emits and taps the notification of the signed-in user's newest retake request. */
export function RetakePushButton({ apiClient, pushGateway }: RetakePushButtonProps): ReactElement {
  async function emitRetakeEvent(): Promise<void> {
    const [retake] = (await apiClient.listRetakeRequests({ query: { limit: 1 } })).items;
    if (!retake) return showToast('No retake is assigned to this user', 'info');

    pushGateway.emitNotification({ type: 'retake_requested', retakeRequestId: retake.id });
    pushGateway.tapNotification();
  }

  return (
    <View style={styles.container}>
      <DevButton
        label="↺"
        accessibilityLabel="Emit a retake notification"
        isSelected={false}
        onPress={() => emitRetakeEvent().catch((error) => showToast(getErrorMessage(error), 'critical'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: '45%', right: 0, width: 15, marginTop: 32 },
});

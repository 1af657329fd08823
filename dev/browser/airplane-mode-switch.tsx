import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DevButton } from '../fakes/dev-button';
import type { FakeNetworkStatus } from '../fakes/fake-network-status';

export function AirplaneModeSwitch({ network }: { network: FakeNetworkStatus }): ReactNode {
  const isAirplaneMode = useSyncExternalStore(network.subscribe, network.isAirplaneMode);
  return (
    <View style={styles.container}>
      <DevButton
        label="✈"
        accessibilityLabel="Airplane mode"
        isSelected={isAirplaneMode}
        onPress={() => network.setOnline(isAirplaneMode)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Narrower than the screen gutter, so it covers no content.
  container: { position: 'absolute', top: '45%', right: 0, width: 15 },
});

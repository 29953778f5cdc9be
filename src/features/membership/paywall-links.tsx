import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '@/core/store/store-context';
import { Button } from '@/ui/components/button';
import { useShowToast } from '@/ui/components/toast-context';
import type { Checkout } from './use-checkout';

export function PaywallLinks({ checkout }: { checkout: Checkout }): ReactElement {
  const { links, buildConfig } = useAppStore().services;
  const showToast = useShowToast();

  function openLink(url: string): void {
    links.open(url).catch(() => showToast({ message: `That page didn’t open. It’s at ${url}` }));
  }

  return (
    <View style={styles.row}>
      <Button
        isCompact
        variant="plain"
        label="Restore"
        isLoading={checkout.activeRequest === 'restore'}
        isDisabled={checkout.activeRequest === 'purchase'}
        onPress={checkout.restorePurchases}
      />
      <Button
        isCompact
        variant="plain"
        label="Terms"
        onPress={() => openLink(buildConfig.termsUrl)}
      />
      <Button
        isCompact
        variant="plain"
        label="Privacy"
        onPress={() => openLink(buildConfig.privacyUrl)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

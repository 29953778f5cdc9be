import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/components/button';

export function RestoreFromExportLink(): ReactElement {
  return (
    <Button
      isCompact
      variant="plain"
      label="Restore from export"
      onPress={() => router.push('/restore')}
    />
  );
}

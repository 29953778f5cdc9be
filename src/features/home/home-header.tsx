import { router } from 'expo-router';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { formatDate } from '@/core/domain/format';
import { useAppState } from '@/core/store/store-context';
import { LettersButton } from '@/features/letters';
import { IconButton } from '@/ui/components/icon-button';
import { PageHeader } from '@/ui/components/page-header';

export function HomeHeader(): ReactElement {
  const today = useAppState((state) => state.moment.today);
  const locale = useAppState((state) => state.locale);
  return (
    <PageHeader eyebrow={formatDate(today, 'full', locale)} title="Today">
      <IconButton icon={TreePalm} label="Vacation mode" onPress={() => router.push('/vacation')} />
      <LettersButton />
    </PageHeader>
  );
}

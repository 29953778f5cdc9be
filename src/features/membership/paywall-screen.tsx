import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useAppState } from '@/core/store/store-context';
import { IconButton } from '@/ui/components/icon-button';
import { goBack } from '@/ui/navigation/go-back';
import { ModalScreen } from '@/ui/navigation/modal-screen';
import { Paywall } from './paywall';

export function PaywallScreen(): ReactElement {
  const petName = useAppState((state) => state.data.pet.name);
  return (
    <ModalScreen>
      <Paywall
        petName={petName}
        dismissControl={<IconButton icon={X} label="Close" onPress={goBack} />}
        onContinue={goBack}
      />
    </ModalScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as z from 'zod/mini';
import type { LocalTime } from '@/core/domain/local-date';
import { petNameInputSchema } from '@/core/domain/pet';
import { requestNotificationPermission } from '@/core/store/notification-actions';
import { finishWelcome } from '@/core/store/settings-actions';
import { useAppStore } from '@/core/store/store-context';
import { playHaptic } from '@/ui/motion';

export const WELCOME_STEPS = ['name', 'time', 'permission'] as const;
/** The membership offer follows the numbered steps. */
type WelcomeStep = (typeof WELCOME_STEPS)[number] | 'offer';

const nameFormSchema = z.object({ name: petNameInputSchema });

interface WelcomeFlow {
  step: WelcomeStep;
  /** The text of the name field, which is valid after the first step. */
  name: string;
  nameError?: string;
  rundownTime: LocalTime;
  isRequestingPermission: boolean;
  setName: (name: string) => void;
  setRundownTime: (time: LocalTime) => void;
  /** Accepts the current step's answer. On the offer it finishes the flow. */
  submitStep: () => void;
  showPreviousStep: () => void;
  skipPermission: () => void;
}

/** Holds the answers until the flow finishes, so that going back keeps them. */
export function useWelcomeFlow(): WelcomeFlow {
  const store = useAppStore();
  const { pet, settings } = store.getState().data;
  const [step, setStep] = useState<WelcomeStep>('name');
  const [rundownTime, setRundownTime] = useState(settings.rundownTime);
  const [isRequestingPermission, setIsRequestingPermission] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: pet.name },
    mode: 'onChange',
  });
  const { field, fieldState } = useController({ control, name: 'name' });

  const submitName = handleSubmit(
    () => {
      Keyboard.dismiss();
      setStep('time');
    },
    () => playHaptic('error'),
  );

  const finish = handleSubmit(({ name }) => {
    playHaptic('success');
    finishWelcome(store, name, rundownTime);
  });

  async function requestPermission(): Promise<void> {
    setIsRequestingPermission(true);
    // A failed request leaves the permission undetermined, and the You tab offers it again.
    await requestNotificationPermission(store).catch(() => undefined);
    setIsRequestingPermission(false);
    setStep('offer');
  }

  const submitHandlers: Record<WelcomeStep, () => void> = {
    name: submitName,
    time: () => setStep('permission'),
    permission: requestPermission,
    offer: finish,
  };

  return {
    step,
    name: field.value,
    nameError: fieldState.error?.message,
    rundownTime,
    isRequestingPermission,
    setName: field.onChange,
    setRundownTime,
    submitStep: submitHandlers[step],
    showPreviousStep: () => setStep(step === 'permission' ? 'time' : 'name'),
    skipPermission: () => setStep('offer'),
  };
}

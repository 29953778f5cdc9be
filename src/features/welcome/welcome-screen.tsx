import type { ReactElement } from 'react';
import { useAppState } from '@/core/store/store-context';
import { StorageNotice } from '@/features/backup';
import { Paywall } from '@/features/membership';
import { PetStage } from '@/features/pet';
import { Button } from '@/ui/components/button';
import { Screen } from '@/ui/components/screen';
import { MAX_COMPACT_FONT_SCALE } from '@/ui/theme';
import { NameStep } from './name-step';
import { PermissionStep } from './permission-step';
import { getNameResponse, getTimeResponse, PERMISSION_RESPONSE } from './pet-response';
import { TimeStep } from './time-step';
import { useWelcomeFlow, WELCOME_STEPS } from './use-welcome-flow';
import { WelcomeHeader } from './welcome-header';
import { WelcomeLayout } from './welcome-layout';

/** The root layout's route guard replaces this screen with Home once the flow has finished. */
export function WelcomeScreen(): ReactElement {
  const flow = useWelcomeFlow();
  const currentTime = useAppState((state) => state.moment.time);
  const { step, name, rundownTime, isRequestingPermission } = flow;
  if (step === 'offer') {
    return (
      <Screen>
        <Paywall
          petName={name.trim()}
          dismissControl={
            <Button
              isCompact
              variant="secondary"
              label="Later"
              maxFontScale={MAX_COMPACT_FONT_SCALE}
              onPress={flow.submitStep}
            />
          }
          onContinue={flow.submitStep}
        />
      </Screen>
    );
  }

  const responses = {
    name: getNameResponse(name),
    time: getTimeResponse(rundownTime),
    permission: PERMISSION_RESPONSE,
  };
  return (
    <Screen>
      <WelcomeHeader
        stepIndex={WELCOME_STEPS.indexOf(step)}
        stepCount={WELCOME_STEPS.length}
        onBack={flow.showPreviousStep}
      >
        {step === 'permission' ? (
          <Button
            isCompact
            variant="secondary"
            label="Not now"
            maxFontScale={MAX_COMPACT_FONT_SCALE}
            onPress={flow.skipPermission}
          />
        ) : null}
      </WelcomeHeader>
      <WelcomeLayout
        button={
          <Button
            label={step === 'permission' ? 'Turn on notifications' : 'Continue'}
            isLoading={isRequestingPermission}
            onPress={flow.submitStep}
          />
        }
      >
        <StorageNotice />
        <PetStage
          response={responses[step]}
          skyTime={step === 'name' ? currentTime : rundownTime}
        />
        {step === 'name' ? (
          <NameStep
            name={name}
            error={flow.nameError}
            onChange={flow.setName}
            onSubmit={flow.submitStep}
          />
        ) : null}
        {step === 'time' ? <TimeStep time={rundownTime} onChange={flow.setRundownTime} /> : null}
        {step === 'permission' ? (
          <PermissionStep petName={name.trim()} rundownTime={rundownTime} />
        ) : null}
      </WelcomeLayout>
    </Screen>
  );
}

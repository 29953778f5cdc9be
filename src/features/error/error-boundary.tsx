import { router, type ErrorBoundaryProps } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { updateFeedbackDraft } from '@/core/store/feedback-actions';
import { useAppStore } from '@/core/store/store-context';
import { FeedbackScreen } from '@/features/feedback';
import { ToastHost } from '@/ui/components/toast-host';
import { ErrorScreen } from './error-screen';

/**
 * Replaces the root layout after a render error, so it shows feedback in place and mounts its own
 * toast host. It never reads `error`, whose message can hold the user's text.
 */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const store = useAppStore();
  const [isFeedbackOpen, setIsFeedbackOpen] = useState(false);

  function openFeedback(): void {
    updateFeedbackDraft(store, { category: 'bug' });
    setIsFeedbackOpen(true);
  }

  function openHome(): void {
    router.replace('/');
    void retry();
  }

  return (
    <>
      {isFeedbackOpen ? (
        <FeedbackScreen onClose={() => setIsFeedbackOpen(false)} />
      ) : (
        <ErrorScreen onRetry={retry} onOpenHome={openHome} onOpenFeedback={openFeedback} />
      )}
      <ToastHost />
    </>
  );
}

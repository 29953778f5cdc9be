import {
  router,
  useGlobalSearchParams,
  usePathname,
  type ErrorBoundaryProps,
  type Href,
} from 'expo-router';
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
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  // The navigator's state is discarded when it unmounts, so the first render keeps the route.
  const [failedHref] = useState({ pathname, params });
  const [isFeedbackOpen, setIsFeedbackOpen] = useState(false);

  function openFeedback(): void {
    updateFeedbackDraft(store, { category: 'bug' });
    setIsFeedbackOpen(true);
  }

  function openRoute(href: Href): void {
    router.replace(href, { withAnchor: true });
    void retry();
  }

  return (
    <>
      {isFeedbackOpen ? (
        <FeedbackScreen onClose={() => setIsFeedbackOpen(false)} />
      ) : (
        <ErrorScreen
          onRetry={() => openRoute(failedHref)}
          onOpenHome={() => openRoute('/')}
          onOpenFeedback={openFeedback}
        />
      )}
      <ToastHost />
    </>
  );
}

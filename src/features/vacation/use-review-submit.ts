import { useRef, useState } from 'react';
import type { ReviewAnswer } from '@/core/domain/return-review';
import type { DueDates } from '@/core/domain/task-edits';
import { useAppStore } from '@/core/store/store-context';
import { requireAccess } from '@/core/store/update-data';
import { answerReview, undoReview } from '@/core/store/vacation-actions';
import { useShowToast } from '@/ui/components/toast-context';
import { playHaptic, runAfterFrame } from '@/ui/motion';
import { describeReviewAnswer } from './vacation-text';

interface ReviewSubmit {
  isSubmitted: boolean;
  submitAnswer: (answer: ReviewAnswer) => void;
}

/** Accepts one answer. The toast is drawn first, since rescheduling redraws Home's whole list. */
export function useReviewSubmit(): ReviewSubmit {
  const store = useAppStore();
  const showToast = useShowToast();
  const [isSubmitted, setIsSubmitted] = useState(false);
  // A closing sheet keeps the handlers of its last render, which do not see `isSubmitted` change.
  const isSubmittedRef = useRef(false);
  const previousDueDatesRef = useRef<DueDates>(undefined);

  function undoAnswer(): void {
    if (previousDueDatesRef.current) {
      undoReview(store, previousDueDatesRef.current);
      return;
    }
    // The answer is not applied yet, so it is withdrawn and the sheet opens again.
    isSubmittedRef.current = false;
    setIsSubmitted(false);
  }

  function submitAnswer(answer: ReviewAnswer): void {
    const hasChanges = answer.choice !== 'leave' || answer.skippedTaskIds.length > 0;
    if (isSubmittedRef.current || (hasChanges && !requireAccess(store))) return;
    isSubmittedRef.current = true;
    setIsSubmitted(true);
    if (hasChanges) {
      playHaptic('success');
      const message = describeReviewAnswer(answer);
      showToast({ message, action: { label: 'Undo', onPress: undoAnswer } });
    }
    runAfterFrame(() => {
      if (isSubmittedRef.current) previousDueDatesRef.current = answerReview(store, answer);
    });
  }

  return { isSubmitted, submitAnswer };
}

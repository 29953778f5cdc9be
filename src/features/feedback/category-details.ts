import Bug from 'lucide-react-native/icons/bug';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { FeedbackCategory } from '@/core/domain/feedback-draft';
import type { IconComponent } from '@/ui/components/icon';

interface CategoryDetails {
  icon: IconComponent;
  prompt: string;
  placeholder: string;
}

export const CATEGORY_DETAILS: Record<FeedbackCategory, CategoryDetails> = {
  bug: {
    icon: Bug,
    prompt: 'What went wrong?',
    placeholder: 'Tell us what you were doing, and what you expected to happen.',
  },
  idea: {
    icon: Lightbulb,
    prompt: 'What would you love to see?',
    placeholder: 'Tell us your idea, and how it would help your day.',
  },
  other: {
    icon: MessageCircle,
    prompt: 'What’s on your mind?',
    placeholder: 'A question, a thought or just a hello.',
  },
};

import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Share from 'lucide-react-native/icons/share';
import type { AnalyticsEvent } from '@/core/domain/analytics/event-counts';
import type { ListRowProps } from '@/ui/components/list-row';

export type PrivacyTopic = Pick<ListRowProps, 'icon' | 'title' | 'subtitle'>;

export const STORED_TOPICS: PrivacyTopic[] = [
  {
    icon: ListChecks,
    title: 'Tasks and lists',
    subtitle: 'With when you finished each task, and any reminders you imported.',
  },
  {
    icon: NotebookPen,
    title: 'Journal and photos',
    subtitle: 'Photos are copied without their location.',
  },
  {
    icon: PawPrint,
    title: 'Your pet and its letters',
    subtitle: 'Moods, letters and insights are all worked out on this iPhone.',
  },
  {
    icon: Archive,
    title: 'Settings and spare copies',
    subtitle: 'Your choices, your membership status, a feedback draft and two automatic backups.',
  },
];

export const OUTGOING_TOPICS: PrivacyTopic[] = [
  {
    icon: CloudUpload,
    title: 'iPhone backups',
    subtitle: 'If you back up to iCloud or a computer, this app’s data is included.',
  },
  {
    icon: Share,
    title: 'Exports',
    subtitle:
      'An export goes where you send it. It isn’t encrypted, so whoever has it can read it.',
  },
  {
    icon: Mail,
    title: 'Feedback',
    subtitle:
      'If you send the email, we see your address, the category, your message and the app version.',
  },
  {
    icon: CreditCard,
    title: 'Membership',
    subtitle:
      'The app asks the App Store about plans and your membership. Apple handles payment, and we never see your card.',
  },
];

export const VISIBLE_TOPICS: PrivacyTopic[] = [
  {
    icon: Bell,
    title: 'Notifications',
    subtitle:
      'They can show task titles on your Lock Screen or a paired watch. You can hide previews in the Settings app.',
  },
  {
    icon: LayoutGrid,
    title: 'Widgets',
    subtitle: 'The medium widget shows the titles of your next tasks.',
  },
];

export const EVENT_LABELS: Record<AnalyticsEvent, string> = {
  task_added: 'Tasks added',
  task_completed: 'Tasks completed',
  task_deleted: 'Tasks deleted',
  list_created: 'Lists created',
  pet_petted: 'Pats for your pet',
  widget_used: 'Widget taps',
  journal_entry_added: 'Journal entries added',
  letter_read: 'Letters opened',
  vacation_started: 'Vacations started',
  reminders_imported: 'Imports from Reminders',
};

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Notice } from '@/ui/components/notice';
import { useAnnouncement } from '@/ui/components/use-announcement';

export interface Failure {
  title: string;
  message: string;
}

export function FailureNotice({ title, message }: Failure): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return <Notice icon={CircleAlert} tone="destructive" title={title} message={message} />;
}

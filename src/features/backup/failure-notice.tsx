import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '@/ui/components/notice';

export interface Failure {
  title: string;
  message: string;
}

export function FailureNotice({ title, message }: Failure): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);
  return <Notice icon={CircleAlert} tone="destructive" title={title} message={message} />;
}

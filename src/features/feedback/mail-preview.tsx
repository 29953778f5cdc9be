import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FeedbackMail } from '@/core/domain/feedback-mail';
import { AppText } from '@/ui/components/app-text';
import { RowGroup } from '@/ui/components/row-group';
import { spacing } from '@/ui/theme';

function HeaderField({ name, value }: { name: string; value: string }): ReactElement {
  return (
    <View style={[styles.cell, styles.header]}>
      <AppText variant="caption" color="textSecondary" style={styles.name}>
        {name}
      </AppText>
      <AppText selectable variant="label" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

export function MailPreview({ mail }: { mail: FeedbackMail }): ReactElement {
  return (
    <RowGroup
      title="Your email"
      footer="That’s all the email holds. Your tasks, journal and letters are never attached."
    >
      <HeaderField name="To" value={mail.recipient} />
      <HeaderField name="Subject" value={mail.subject} />
      <AppText selectable style={styles.cell}>
        {mail.body}
      </AppText>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  name: { minWidth: 52 },
  value: { flex: 1 },
});

import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { Chip } from '@/ui/components/chip';
import { createStyles, radius, spacing } from '@/ui/theme';
import { isScenarioName, SCENARIOS, type ScenarioName } from '../scenarios/scenarios';
import { AnalyticsSection } from './analytics-section';
import { ClockSection } from './clock-section';
import { MailSection } from './mail-section';
import { MembershipSection } from './membership-section';
import { NotificationsSection } from './notifications-section';
import { PanelSection, type SectionProps } from './panel-section';
import { PetSection } from './pet-section';
import { PhotoPickerSection } from './photo-picker-section';
import { PickerSection } from './picker-section';
import { RemindersSection } from './reminders-section';
import { StorageSection } from './storage-section';
import { WidgetSection } from './widget-section';

interface DevPanelProps extends SectionProps {
  onLoadScenario: (name: ScenarioName) => void;
}

export function DevPanel({ services, onLoadScenario }: DevPanelProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Pressable>
    );
  }
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <AppText variant="title">Dev panel</AppText>
        <Button
          isCompact
          label="Close"
          accessibilityLabel="Close dev panel"
          onPress={() => setIsOpen(false)}
        />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <PanelSection title="Scenario">
          {Object.keys(SCENARIOS)
            .filter(isScenarioName)
            .map((name) => (
              <Chip key={name} label={name} onPress={() => onLoadScenario(name)} />
            ))}
        </PanelSection>
        <PetSection services={services} />
        <ClockSection services={services} />
        <StorageSection services={services} />
        <NotificationsSection services={services} />
        <MembershipSection services={services} />
        <MailSection services={services} />
        <AnalyticsSection services={services} />
        <RemindersSection services={services} />
        <WidgetSection services={services} />
        <PickerSection services={services} />
        <PhotoPickerSection picker={services.photoPicker} />
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The handle stays inside the screen margin, where no control is.
  handle: {
    position: 'absolute',
    right: 0,
    top: '22%',
    width: spacing.md,
    height: 56,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  grip: {
    width: 5,
    height: 40,
    marginRight: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
    opacity: 0.45,
  },
  panel: { ...StyleSheet.absoluteFill, paddingTop: 60, backgroundColor: colors.background },
  header: {
    paddingHorizontal: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  content: { padding: spacing.screen, paddingBottom: 60, gap: spacing.lg },
}));

import { formatDate, formatNumber, type Locale } from '@/core/domain/format';
import type { Observation } from '@/core/domain/insights/observations';
import type { LocalDate } from '@/core/domain/local-date';
import { truncateText } from '@/core/domain/text';
import { getDayIndex, selectVariant } from '@/core/domain/variants';
import { getObservationLines, PART_OF_DAY_NAMES } from './insights-lines';

const MAX_NAME_LENGTH = 60;

function formatSubject(observation: Observation, locale: Locale): string {
  switch (observation.kind) {
    case 'partOfDay':
      return PART_OF_DAY_NAMES[observation.partOfDay];
    case 'weekday':
      return formatDate(observation.date, 'weekday', locale);
    case 'fullestDay':
      return formatDate(observation.date, 'full', locale);
    case 'list':
    case 'routine': {
      const name = truncateText(observation.name, MAX_NAME_LENGTH);
      return name === observation.name ? name : `${name.trimEnd()}…`;
    }
    default:
      return '';
  }
}

export function describeObservation(
  observation: Observation,
  today: LocalDate,
  locale: Locale,
): { title: string; message: string } {
  const { title, messages } = getObservationLines(observation.kind);
  const values = {
    count: formatNumber(observation.count),
    subject: formatSubject(observation, locale),
  };
  return { title: title(values), message: selectVariant(messages, getDayIndex(today))(values) };
}

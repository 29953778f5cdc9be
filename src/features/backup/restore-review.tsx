import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { countData } from '@/core/domain/exported-data';
import { formatCount, formatDate, formatTime } from '@/core/domain/format';
import { createMoment } from '@/core/domain/moment';
import { isWelcomeDone } from '@/core/domain/settings';
import type { PickedExport } from '@/core/store/restore-actions';
import { useAppState } from '@/core/store/store-context';
import { PetFace } from '@/features/pet';
import { Card } from '@/ui/components/card';
import { ListRow } from '@/ui/components/list-row';
import { Notice } from '@/ui/components/notice';
import { CountGrid } from './count-grid';
import { useDataCounts } from './use-data-counts';

const FACE_SIZE = 48;

export function RestoreReview({ picked }: { picked: PickedExport }): ReactElement {
  const locale = useAppState((state) => state.locale);
  const timeZone = useAppState((state) => state.moment.timeZone);
  const isSetUp = useAppState((state) => isWelcomeDone(state.data.settings));
  const currentCounts = useDataCounts();
  const { today, time } = createMoment(picked.exportedAt, timeZone);
  const { data, photoEntries, missingPhotoCount } = picked;
  return (
    <>
      <Card>
        <ListRow
          leading={<PetFace size={FACE_SIZE} />}
          title={`${data.pet.name}, ${formatDate(today, 'withYear', locale)} at ${formatTime(time, locale)}`}
          subtitle={picked.fileName}
        />
      </Card>
      {missingPhotoCount > 0 ? (
        <Notice
          icon={ImageOff}
          title={`${formatCount(missingPhotoCount, 'photo isn’t', 'photos aren’t')} in this file`}
          message="The words come back either way. For the pictures too, choose an export made with photos."
        />
      ) : null}
      <CountGrid title="In this file" counts={{ ...countData(data), photos: photoEntries.size }} />
      {isSetUp ? <CountGrid title="On this phone now" counts={currentCounts} /> : null}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileButton, Screen, ScreenTitle, SegmentedControl } from '../../../components';
import { isAdult, useActiveProfile } from '../../../stores/activeProfile';
import { WordsSegment } from '../components/WordsSegment';

const SEGMENTS = ['words', 'scenes'] as const;

/** `scenesContent` fills the Scenes segment, which only an adult profile has. */
export function LibraryScreen({ scenesContent }: { scenesContent: ReactNode }) {
  const { t } = useTranslation(['library', 'common']);
  const hasScenes = isAdult(useActiveProfile());
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('words');

  return (
    <Screen
      layout="list"
      header={
        <>
          <ScreenTitle title={t('common:tabs.library')} trailing={<ProfileButton />} />
          {hasScenes && (
            <SegmentedControl
              role="tab"
              label={t('segments.label')}
              options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
              value={segment}
              onChange={setSegment}
            />
          )}
        </>
      }
    >
      {hasScenes && segment === 'scenes' ? scenesContent : <WordsSegment />}
    </Screen>
  );
}

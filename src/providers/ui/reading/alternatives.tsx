import { memo, type ReactNode, type Ref, useMemo } from 'react';
import type { ViewInstance } from 'react-native';

import { DayCard } from './day-card';
import { LowerNearby } from './lower-nearby';
import { Section } from '../base/screen';
import { useWords } from '../base/use-words';
import { BEACHES } from '@/config/beaches';
import type { Beach } from '@/config/model';
import type { DataStatus } from '@/utils/reading/data-status';
import { type IslandReadings, lowerNearbyFor } from '@/utils/reading/lower-nearby';

interface Props extends IslandReadings {
  beach: Beach;
  status: DataStatus;
  /** Today's other beaches, which an Elevated card scrolls to. */
  lowerRef: Ref<ViewInstance>;
  onOpen: (beachId: string) => void;
}

/** When and where else to swim: the next three days here, and lower beaches today. */
export const Alternatives = memo(function Alternatives(props: Props): ReactNode {
  const { beach, outlooks, seenNearby, status, lowerRef, onOpen } = props;
  const { t } = useWords();
  const [today, ...later] = useMemo(
    () =>
      lowerNearbyFor(beach, BEACHES, { outlooks, seenNearby }).map((found, day) => ({
        day,
        reading: outlooks.get(beach.id)![day]!,
        offers: found && found.map((offer) => ({ ...offer, reading: outlooks.get(offer.beach.id)![day]! })),
      })),
    [beach, outlooks, seenNearby],
  );
  const seen = seenNearby.get(beach.id);
  return (
    <>
      <Section title={t('reading.nextDays')}>
        {later.map((day) => (
          <DayCard key={day.reading.date} {...day} seen={seen} status={status} onOpen={onOpen} />
        ))}
      </Section>
      {today?.offers && (
        <Section ref={lowerRef} testID="lower-nearby" title={t('lower.title')}>
          <LowerNearby offers={today.offers} status={status} onOpen={onOpen} />
        </Section>
      )}
    </>
  );
});

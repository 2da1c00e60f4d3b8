import type { ReactNode } from 'react';

import { ChipRow } from './chip-row';
import { useWords } from '../base/use-words';
import type { IsoDate } from '@/config/model';
import { dayChipText } from '@/utils/map/day-names';

interface Props {
  /** Today's first. */
  dates: readonly IsoDate[];
  day: number;
  onChange: (date: IsoDate) => void;
}

export function DayChips({ dates, day, onChange }: Props): ReactNode {
  const words = useWords();
  return (
    <ChipRow
      label={words.t('map.days')}
      options={dates.map((date, index) => ({ value: date, text: dayChipText({ date, day: index }, words) }))}
      chosen={dates[day]!}
      onChoose={onChange}
      look="segments"
    />
  );
}

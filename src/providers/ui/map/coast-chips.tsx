import { memo, type ReactNode } from 'react';

import { ChipRow } from './chip-row';
import { useWords } from '../base/use-words';
import { type Coast, COASTS } from '@/config/model';

interface Props {
  coast: Coast | null;
  onChange: (coast: Coast | null) => void;
}

export const CoastChips = memo(function CoastChips({ coast, onChange }: Props): ReactNode {
  const { t } = useWords();
  return (
    <ChipRow
      label={t('map.coasts')}
      options={[null, ...COASTS].map((value) => ({
        value,
        text: t(value ? `map.coast.${value}` : 'map.all'),
      }))}
      chosen={coast}
      onChoose={onChange}
      look="pills"
    />
  );
});

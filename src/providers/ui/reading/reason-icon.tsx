import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '../base/icon';
import { usePalette } from '../base/use-palette';
import type { ReasonKind } from '@/config/model';

const SIZE = 22;
const ICONS = { WIND_ONSHORE: 'wind', SEASON: 'sun', SIGHTING: 'camera', REPORT: 'flag' } as const;

/** Feather has no waves, so these are drawn in its style. */
const WAVES = [6, 12, 18].map((y) => `M2 ${y}q2.5 -3 5 0t5 0t5 0t5 0`).join('');

export function ReasonIcon({ kind }: { kind: ReasonKind | undefined }): ReactNode {
  const { accent } = usePalette();
  if (kind !== 'SWELL_SHOREWARD') return <Icon name={kind ? ICONS[kind] : 'info'} size={SIZE} />;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 24 24">
        <Path d={WAVES} fill="none" stroke={accent} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

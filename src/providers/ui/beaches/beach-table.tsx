import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeachRow } from './beach-row';
import { DayHeader } from './day-columns';
import { Heading } from '../base/text';
import type { Beach, Reading, SeenNearby } from '@/config/model';
import { SPACE } from '@/config/theme';

interface Props {
  title: string;
  beaches: readonly Beach[];
  outlooks: ReadonlyMap<string, readonly Reading[]>;
  seenNearby?: ReadonlyMap<string, SeenNearby>;
  day: number;
  onOpen: (beachId: string) => void;
}

/** A few beaches and their four days in little height. It does not scroll. */
export function BeachTable({ title, beaches, outlooks, seenNearby, day, onOpen }: Props): ReactNode {
  if (beaches.length === 0) return null;
  return (
    <View>
      <DayHeader outlook={outlooks.get(beaches[0]!.id)!} day={day}>
        <Heading variant="small" muted>
          {title}
        </Heading>
      </DayHeader>
      {beaches.map((beach) => (
        <BeachRow
          key={beach.id}
          beach={beach}
          outlook={outlooks.get(beach.id)!}
          seen={seenNearby?.get(beach.id)}
          day={day}
          detail="name"
          onOpen={onOpen}
          style={styles.row}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 0, paddingBottom: SPACE.xs } });

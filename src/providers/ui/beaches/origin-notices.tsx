import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../base/button';
import { Card } from '../base/card';
import { layout } from '../base/layout';
import { Message } from '../base/message';
import { Notice } from '../base/notice';
import { OpenSettingsButton, type SettingsHandOff } from '../base/open-settings-button';
import { Heading, Text } from '../base/text';
import { useWords } from '../base/use-words';
import { MINUTE_MS } from '@/config/durations';
import type { Beach } from '@/config/model';
import { REPORT_RULES } from '@/config/rules';
import { SPACE } from '@/config/theme';
import type { Fix } from '@/config/whereabouts';
import type { Obstacle } from '@/utils/nearby/origin';
import { beachName, formatAge, formatKm, joinTexts } from '@/utils/text/format';
import { ageMs } from '@/utils/time/age';

export function AtBeach({
  beach,
  onReport,
}: {
  beach: Beach;
  onReport: (beachId: string) => void;
}): ReactNode {
  const words = useWords();
  const { t } = words;
  return (
    <Card testID="at-beach">
      <View>
        <Heading>{t('nearby.at', { beach: beachName(beach, words) })}</Heading>
        <Text variant="small" muted>
          {t('nearby.atHint')}
        </Text>
      </View>
      <Button primary icon="flag" label={t('report.action')} onPress={() => onReport(beach.id)} />
    </Card>
  );
}

/** Says when the distances come from an old or a vague position. */
export function FixNotice({ fix, outdated, now }: { fix: Fix; outdated: boolean; now: Date }): ReactNode {
  const words = useWords();
  const { t } = words;
  const vague = fix.errorM > REPORT_RULES.fixMaxErrorM;
  const text = joinTexts([
    outdated && t('nearby.old', { age: formatAge(ageMs(fix.takenAt, now) / MINUTE_MS, words) }),
    vague && t('nearby.rough'),
    vague && fix.errorM < Infinity && t('nearby.offBy', { distance: formatKm(fix.errorM / 1000, words) }),
  ]);
  return !!text && <Notice icon="crosshair" text={text} />;
}

interface Props {
  obstacle: Obstacle;
  settings: SettingsHandOff;
  onLocate: () => void;
  onChoose: () => void;
}

/** Heads a list that is measured from a chosen place, and says why it is. */
export function ChosenPlace({
  name,
  obstacle,
  settings,
  onLocate,
  onChoose,
}: Props & { name: string }): ReactNode {
  const { t } = useWords();
  const why = { far: 'nearby.whyFar', denied: 'nearby.whyDenied', noFix: 'location.noFix' } as const;
  return (
    <Card testID="chosen-place">
      <View>
        <Heading>{t('nearby.from', { place: name })}</Heading>
        <Text variant="small" muted>
          {t(why[obstacle.kind])}
        </Text>
      </View>
      <View style={[layout.wrap, styles.buttons]}>
        <Button label={t('nearby.change')} onPress={onChoose} style={layout.grow} />
        {obstacle.kind === 'noFix' && (
          <Button label={t('data.retry')} onPress={onLocate} style={layout.grow} />
        )}
        {obstacle.kind === 'denied' && obstacle.canAsk && (
          <Button label={t('location.allow')} onPress={onLocate} style={layout.grow} />
        )}
      </View>
      {obstacle.kind === 'denied' && !obstacle.canAsk && <OpenSettingsButton {...settings} />}
    </Card>
  );
}

/** In place of the list, while there is neither a position on the island nor a chosen place. */
export function NoOrigin({ obstacle, settings, onLocate, onChoose }: Props): ReactNode {
  const { t } = useWords();
  const far = obstacle.kind === 'far';
  const choose = (
    <>
      {!far && (
        <Text muted style={styles.otherwise}>
          {t('nearby.orChoose')}
        </Text>
      )}
      <Button primary={far} icon="map-pin" label={t('nearby.choose')} onPress={onChoose} />
    </>
  );
  switch (obstacle.kind) {
    case 'far':
      return (
        <Message icon="map-pin" title={t('nearby.far')} text={t('nearby.farHint')}>
          {choose}
        </Message>
      );
    case 'noFix':
      return (
        <Message icon="crosshair" text={t('location.noFix')}>
          <Button primary label={t('data.retry')} onPress={onLocate} />
          {choose}
        </Message>
      );
    case 'denied':
      return (
        <Message icon="navigation" title={t('location.title')} text={t('location.why')}>
          {obstacle.canAsk && <Button primary label={t('location.allow')} onPress={onLocate} />}
          <OpenSettingsButton {...settings} />
          {choose}
        </Message>
      );
  }
}

const styles = StyleSheet.create({
  buttons: { columnGap: SPACE.s, rowGap: SPACE.s },
  otherwise: { marginTop: SPACE.m, textAlign: 'center' },
});

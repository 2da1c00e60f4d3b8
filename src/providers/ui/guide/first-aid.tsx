import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../base/card';
import { layout } from '../base/layout';
import { Section } from '../base/screen';
import { Heading, Text } from '../base/text';
import { usePalette } from '../base/use-palette';
import { useWords } from '../base/use-words';
import { EMERGENCY_NUMBER as number } from '@/config/island';
import { RADIUS, RESCUE, SPACE } from '@/config/theme';

const STEPS = [1, 2, 3, 4, 5] as const;

function Signs({ signs }: { signs: Record<string, string> }): ReactNode {
  return (
    <View role="list" style={layout.tight}>
      {Object.values(signs).map((sign) => (
        <View key={sign} role="listitem" style={layout.topRow}>
          <Text aria-hidden>•</Text>
          <Text style={layout.fill}>{sign}</Text>
        </View>
      ))}
    </View>
  );
}

export function FirstAid(): ReactNode {
  const { t } = useWords();
  const palette = usePalette();
  return (
    <>
      <View style={layout.stack}>
        <View style={[styles.child, { backgroundColor: palette.tint }]}>
          <Text bold>{t('firstAid.child')}</Text>
        </View>
        <Card style={styles.danger}>
          <Heading>{t('firstAid.danger.title', { number })}</Heading>
          <Signs signs={t('firstAid.danger.signs', { returnObjects: true })} />
          <Text variant="small">{t('firstAid.danger.injector')}</Text>
          <Text variant="small">{t('firstAid.noSignal', { number })}</Text>
        </Card>
      </View>
      <Section title={t('firstAid.stepsTitle')}>
        {STEPS.map((step) => (
          <View key={step} testID="first-aid-step" accessible style={layout.topRow}>
            <View style={[styles.number, { backgroundColor: palette.accent }]}>
              <Text bold color={palette.onAccent}>
                {step}
              </Text>
            </View>
            <View style={layout.fill}>
              <Text bold>{t(`firstAid.steps.${step}.title`)}</Text>
              <Text>{t(`firstAid.steps.${step}.text`, { number })}</Text>
            </View>
          </View>
        ))}
      </Section>
      <Section title={t('firstAid.care.title')}>
        <Signs signs={t('firstAid.care.signs', { returnObjects: true })} />
      </Section>
      <Text bold>{t('firstAid.stillSting')}</Text>
      <Text variant="small" muted>
        {t('firstAid.notAdvice')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  child: { padding: SPACE.m, borderRadius: RADIUS.control },
  danger: { borderWidth: 2, borderColor: RESCUE.fill },
  number: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});

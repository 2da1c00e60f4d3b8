import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from './button';
import { Message } from './message';
import { Page } from './screen';
import { useWords } from './use-words';

/** Where a link that names nothing ends up. */
export function DeadEnd({ title }: { title: string }): ReactNode {
  const { t } = useWords();
  return (
    <Page title={title}>
      <Message icon="compass" text={t('app.notFoundText')}>
        <Button primary label={t('app.toMap')} onPress={() => router.dismissTo('/')} />
      </Message>
    </Page>
  );
}

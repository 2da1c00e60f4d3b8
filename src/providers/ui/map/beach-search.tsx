import { type ComponentProps, type ReactNode, useMemo, useState } from 'react';

import { Covered } from './covered';
import { Message } from '../base/message';
import { useWords } from '../base/use-words';
import { BeachList } from '../beaches/beach-list';
import { SearchField } from '../beaches/search-field';
import { prepareSearch, searchBeaches } from '@/utils/search';

interface Props extends Omit<ComponentProps<typeof BeachList>, 'rows'> {
  children: ReactNode;
}

/** The field, and its results over the children. The query lives here, so that typing never redraws those. */
export function BeachSearch({ children, ...list }: Props): ReactNode {
  const { t } = useWords();
  const [query, setQuery] = useState('');
  const rows = useMemo(
    () => query.trim() !== '' && searchBeaches(query).map((beach) => ({ beach })),
    [query],
  );
  const empty = <Message icon="search" title={t('search.none')} text={t('search.noneHint')} />;
  return (
    <>
      <SearchField query={query} onChange={setQuery} onFocus={prepareSearch} />
      <Covered cover={rows && <BeachList {...list} rows={rows} topic={query} empty={empty} />}>
        {children}
      </Covered>
    </>
  );
}

import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { goBack } from '@/hooks/navigation';
import { useChosenPlace } from '@/hooks/use-chosen-place';
import { Screen } from '@/providers/ui/base/screen';
import { useWords } from '@/providers/ui/base/use-words';
import { PlaceList } from '@/providers/ui/beaches/place-list';
import { SearchField } from '@/providers/ui/beaches/search-field';
import { searchPlaces } from '@/utils/search';

export default function PlaceScreen(): ReactNode {
  const { t } = useWords();
  const { name, choose } = useChosenPlace();
  const [query, setQuery] = useState('');
  const places = useMemo(() => searchPlaces(query), [query]);

  function onChoose(place: string): void {
    choose(place);
    // Going back would go back twice on a double tap.
    router.dismissTo('/nearby');
  }

  return (
    <Screen title={t('nearby.choose')} onBack={goBack}>
      <SearchField label={t('nearby.search')} query={query} onChange={setQuery} />
      <PlaceList places={places} chosen={name} onChoose={onChoose} />
    </Screen>
  );
}

import type { Friend } from '@varda/core/community/friendship';
import { fold } from '@varda/core/fold';
import { useState, type ReactNode } from 'react';
import { ChooseOne } from '@/components/ui/chips';
import { SearchField } from '@/components/ui/search-field';
import { useWording } from '@/hooks/use-wording';

/** With more friends, a search field narrows the choices. */
const MAX_CHOICE_COUNT = 12;

interface Props {
  friends: readonly Friend[];
  selectedId: string;
  error?: string;
  onChange(userId: string): void;
}

export function FriendPicker({ friends, selectedId, error, onChange }: Props): ReactNode {
  const { t } = useWording();
  const [query, setQuery] = useState('');
  const matches = friends
    .filter(({ displayName }) => fold(displayName).includes(fold(query)))
    .slice(0, MAX_CHOICE_COUNT);
  const choices = friends
    .filter((friend) => friend.id === selectedId || matches.includes(friend))
    .map(({ id, displayName }) => ({ value: id, label: displayName }));

  return (
    <>
      {friends.length > MAX_CHOICE_COUNT && (
        <SearchField
          label={t('feed.share.search', { total: friends.length })}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <ChooseOne
        label={t('feed.share.recipient')}
        choices={choices}
        value={selectedId}
        error={error}
        onChange={onChange}
      />
    </>
  );
}

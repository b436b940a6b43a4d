import {
  MAX_SEARCH_QUERY_LENGTH,
  type PublicUser,
  type UserSearchResult,
} from '@varda/core/community/friendship';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { Screen } from '@/components/layout/screen';
import { SignInPrompt } from '@/components/sign-in/sign-in-prompt';
import { Loaded } from '@/components/ui/loaded';
import { SearchField } from '@/components/ui/search-field';
import { StatusRow } from '@/components/ui/status-row';
import { useFriendList, useUserSearch } from '@/hooks/use-friends';
import { useUser, useUserId } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { InviteSection } from './invite-section';
import { UserSection } from './user-section';
import { UserSheet } from './user-sheet';

const SEARCH_DEBOUNCE_MS = 200;

interface ResultsProps extends UserSearchResult {
  onPressUser(user: PublicUser): void;
}

function SearchResults({ inviter, users, onPressUser }: ResultsProps): ReactNode {
  const { t } = useWording();
  const ownId = useUserId();

  if (inviter && inviter.id === ownId) {
    return <StatusRow title={t('friends.ownInvite.title')} detail={t('friends.ownInvite.body')} />;
  }
  if (inviter) {
    return (
      <UserSection
        title={t('friends.search.codeMatch')}
        users={[inviter]}
        onPressUser={onPressUser}
      />
    );
  }
  if (users.length === 0) {
    return (
      <StatusRow
        icon={SearchX}
        title={t('friends.search.empty')}
        detail={t('friends.search.emptyDetail')}
      />
    );
  }
  return (
    <UserSection
      title={t('friends.search.results')}
      note={t('friends.search.namesakes')}
      users={users}
      onPressUser={onPressUser}
    />
  );
}

function FriendSearch(): ReactNode {
  const { t } = useWording();
  const [inputText, setInputText] = useState('');
  const [selectedUser, setSelectedUser] = useState<PublicUser | null>(null);
  const [query] = useDebounce(inputText.trim(), SEARCH_DEBOUNCE_MS);
  const search = useUserSearch(query);
  const friendList = useFriendList();

  return (
    <>
      <SearchField
        label={t('friends.search.label')}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        value={inputText}
        onChangeText={setInputText}
      />
      {query !== '' && (
        <Loaded from={search}>
          {(result) => <SearchResults {...result} onPressUser={setSelectedUser} />}
        </Loaded>
      )}
      <Loaded from={friendList}>
        {({ inviteCode }) => <InviteSection inviteCode={inviteCode} />}
      </Loaded>
      <UserSheet user={selectedUser} onClose={() => setSelectedUser(null)} />
    </>
  );
}

export function FindFriendsScreen(): ReactNode {
  const { t } = useWording();
  const user = useUser();
  return (
    <Screen title={t('friends.find')}>
      {user ? (
        <FriendSearch />
      ) : (
        <SignInPrompt title={t('friends.guest.title')} body={t('friends.guest.body')} />
      )}
    </Screen>
  );
}

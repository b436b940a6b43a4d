import type { PublicUser } from '@varda/core/community/friendship';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui/section';
import { UserRow } from './user-row';

interface Props {
  title: string;
  note?: string;
  users: readonly PublicUser[];
  onPressUser(user: PublicUser): void;
}

/** Renders nothing if `users` is empty. */
export function UserSection({ title, note, users, onPressUser }: Props): ReactNode {
  if (users.length === 0) return null;
  return (
    <Section title={title} note={note}>
      {users.map((user) => (
        <UserRow key={user.id} user={user} onPress={onPressUser} />
      ))}
    </Section>
  );
}

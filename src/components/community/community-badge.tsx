import type { ReactNode } from 'react';
import { CountBadge } from '@/components/ui/count-badge';
import { useCommunityBadges } from '@/hooks/use-friends';

/** The number of unread feed items and friend requests, positioned on the tab bar icon. */
export function CommunityBadge(): ReactNode {
  const { unreadCount, requestCount } = useCommunityBadges();
  return <CountBadge count={unreadCount + requestCount} className="absolute top-1 left-1/2 ml-2" />;
}

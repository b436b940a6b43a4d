export { FindFriendsScreen as default } from '@/components/friends/find-friends-screen';

export { InviteScreen as default } from '@/components/friends/invite-screen';

export const en = {
  views: { feed: 'Feed', friends: 'Friends', locations: 'Locations' },
  guest: {
    title: 'Travel with friends',
    body: 'Sign in to share places, see where your friends are and read what other travellers recommend.',
  },
  empty: {
    title: 'No friends yet',
    body: 'Friends can share places and their location with you, and be your emergency contact.',
  },
  find: 'Find friends',
  addFriend: 'Add a friend',
  unnamed: 'A traveller',
  sections: {
    incoming: 'Friend requests',
    friends: 'Friends (%{total})',
    outgoing: 'Sent requests',
    blocked: 'Blocked people',
  },
  status: {
    friend: 'Your friend',
    incoming: 'Wants to be your friend',
    outgoing: 'Request sent',
    blocked: 'Blocked',
  },
  explanation: {
    none: 'You aren’t friends. They see only your name, ratings and photos of places.',
    friend:
      'You are friends. You can send each other places and be each other’s emergency contact. They see your location only while you share it.',
    incoming:
      'If you accept, they can send you places, choose you as their emergency contact and see your location while you share it. If you decline, they aren’t told.',
    outgoing: 'Your request is sent. You become friends when they accept it.',
    blocked: 'You can’t find or contact each other. Unblocking doesn’t make you friends again.',
  },
  labels: { add: 'Add %{name}', accept: 'Accept %{name}', decline: 'Decline %{name}' },
  sendRequest: 'Send friend request',
  accept: 'Accept request',
  decline: 'Decline request',
  cancelRequest: 'Cancel request',
  unblock: 'Unblock',
  remove: {
    title: 'Remove %{name}?',
    body: 'You stop seeing each other’s location and can no longer send each other places.',
    action: 'Remove friend',
    done: 'Removed %{name}',
  },
  block: {
    title: 'Block %{name}?',
    body: 'You stop being friends, the places you sent each other are deleted, and you no longer see each other in search or the feed. They aren’t told that you blocked them.',
    action: 'Block',
    done: 'Blocked %{name}',
  },
  safety: {
    isContact:
      '%{name} is your emergency contact right now. Nobody will be alerted until you choose another.',
    isTraveller:
      '%{name} is on the way and relies on you as emergency contact. We will tell them to choose another.',
  },
  search: {
    label: 'Name or invite code',
    results: 'Travellers',
    codeMatch: 'This code belongs to',
    namesakes: 'Not sure who is who? Ask for their invite code.',
    empty: 'Nobody found',
    emptyDetail: 'Check the name or code, or send an invite. Email addresses can’t be searched.',
  },
  invite: {
    title: 'Invite someone',
    body: 'Your invite leads straight to you, even if others have the same name. It also suits a relative at home who will be your emergency contact.',
    code: 'Your invite code',
    copy: 'Copy invite code',
    send: 'Send invite link',
    privacy: 'The code shows only your name. You still decide on every request.',
    message: 'Let’s be friends on Varða, the Iceland travel app. My invite code is %{code}.',
    screenTitle: 'Invite',
    offer: 'This traveller has invited you to be friends on Varða.',
    guestTitle: 'You’ve been invited',
    guestBody: 'Sign in to see who it’s from and become friends.',
  },
  ownInvite: { title: 'This is your own invite', body: 'Send it to the person you want to add.' },
  invalidInvite: {
    title: 'This invite doesn’t work',
    body: 'Ask for the link again, or search by name.',
  },
  failure: {
    nameRequired: 'Add your name in Settings first, so they know who you are.',
    tooManyFriends: 'Your friend list is full. Remove a friend or cancel a request first.',
    tooManyRequests: 'You’ve sent a lot of requests. Try again later.',
  },
};

export const en = {
  title: 'Earthquakes',
  listTitle: 'List and map',
  count: { one: '%{total} earthquake in 48 hours', other: '%{total} earthquakes in 48 hours' },
  strongest: 'Strongest %{magnitude} · %{place}',
  allMagnitudes: 'All',
  depth: '%{km} km deep',
  fromYou: '%{distance} from you',
  reviewed: 'Checked by the Met Office',
  automatic: 'Automatic reading, may still change',
  mapLabel: 'Map of earthquakes',
  advice: 'What to do in an earthquake',
  empty: 'The Met Office listed no earthquakes for this period.',
  emptyFiltered: 'None in this list is that strong. Choose a lower magnitude to see more.',
  stale: { title: 'Last updated %{age}', detail: 'Newer earthquakes are missing from this list.' },
  missing: {
    title: 'Earthquakes haven’t loaded yet',
    body: 'The list needs a connection once. After that you can read it offline.',
  },
  alerts: {
    title: 'Earthquake alerts',
    enable: 'Alert me to earthquakes',
    minMagnitude: 'Minimum magnitude',
    atLeast: '%{magnitude} or more',
    decrease: 'Lower the minimum magnitude',
    increase: 'Raise the minimum magnitude',
    radius: 'Radius around you',
    allIceland: 'All Iceland',
    within: 'Within %{km} km',
    locationReason: 'The radius is measured from the last position that your phone sent.',
    foregroundNote:
      'Your position is updated only while Varða is open. Set location to “Always” in the phone’s settings, and the radius follows you.',
    delayNote: 'An alert comes some minutes after the earthquake. It is not an early warning.',
    swarmNote:
      'In a swarm, alerts stack in one notification. Only the first in 30 minutes, or a stronger one, makes a sound.',
    iphoneNote:
      'An iPhone gets alerts at once only while Varða is open. Otherwise they can be late or never come.',
    signIn: {
      title: 'Sign in to get alerts',
      body: 'Choose how strong and how near an earthquake must be for Varða to tell you.',
    },
    status: {
      off: { title: 'Alerts are off', detail: 'You can still see every earthquake in the list.' },
      unsent: {
        title: 'Change not sent yet',
        detail: 'Your earlier settings apply until it has been sent.',
      },
      all_iceland: {
        title: 'Active for all Iceland',
        detail: 'This includes the sea around it, and doesn’t use your position.',
      },
      locating: { title: 'Finding your position', detail: 'Alerts start once it is known.' },
      no_origin: {
        title: 'Inactive: no position near Iceland',
        detail: 'A radius needs your position in or near Iceland. Until then, choose All Iceland.',
      },
      radius: { title: 'Active around your last position', detail: '%{place} · %{age}' },
    },
  },
};

import { EMERGENCY_NUMBER_FROM_ABROAD } from '@varda/core/emergency';
import { formatDestination, formatInstant, formatLastFix, type PushTexts } from './push-texts.ts';

const formatTime = (instant: string): string => `${formatInstant(instant, 'en-GB')} Iceland time`;

export const en: PushTexts = {
  quake: ({ magnitude, location, time }) => ({
    title: `Earthquake M${magnitude.toFixed(1)}`,
    body: `${location.en}, ${formatTime(time)}`,
  }),
  friend_request: ({ senderName }) => ({
    title: 'Friend request',
    body: `${senderName} wants to be your friend.`,
  }),
  friend_accepted: ({ senderName }) => ({
    title: 'New friend',
    body: `${senderName} accepted your request.`,
  }),
  place_shared: ({ senderName, placeName, note }) => ({
    title: `${senderName} shared a place`,
    body: note ? `${placeName.en}: ${note}` : placeName.en,
  }),

  safety_notice_opened: ({ contactName, destName }) => ({
    title: `${contactName} has seen your trip`,
    body: `They know that you are on your way to ${destName}.`,
  }),
  safety_overdue: ({ contactName, destName, alertAt }) => ({
    title: 'Are you all right? Check in now',
    body:
      contactName === null
        ? `You are overdue at ${destName}. You have no emergency contact, so nobody will be alerted.`
        : `You are overdue at ${destName}. Unless you check in, ${contactName} is alerted on ${formatTime(alertAt)}.`,
  }),
  safety_contact_notified: ({ contactName }) => ({
    title: `An alarm was sent to ${contactName}`,
    body: 'Check in if you are all right. If you need help, call 112.',
  }),
  safety_contact_lost: ({ destName }) => ({
    title: 'Choose another emergency contact',
    body: `Your contact for the trip to ${destName} is no longer available. Nobody will be alerted until you choose another in Varða.`,
  }),
  safety_arrived: ({ destName }) => ({
    title: `You have arrived: ${destName}`,
    body: 'Safety tracking has ended. Start it again if you are travelling on.',
  }),

  safety_started: ({ travellerName, destName, expectedArrival }) => ({
    title: `${travellerName} chose you as emergency contact`,
    body: `On the way to ${destName}, expected ${formatTime(expectedArrival)}.`,
    mailParagraphs: [
      `If ${travellerName} has not checked in 45 minutes after that time, you get an alarm in the app and by email, with the last known position. Varða does not alert rescuers: that would be up to you.`,
      `Please open this trip on the Safety tab in Varða, so that ${travellerName} knows you have seen it. A closed iPhone app cannot be woken, so keep an eye on your email.`,
    ],
  }),
  safety_alert: (data) => {
    const lastFix = formatLastFix(data, formatTime);
    return {
      title: `${data.travellerName} has not checked in`,
      body: `Expected at ${data.destName} on ${formatTime(data.expectedArrival)}. ${lastFix ? `Last position: ${lastFix}.` : 'No position is known.'}`,
      mailParagraphs: [
        `Destination: ${formatDestination(data)}`,
        'The cause may only be a lack of signal or an empty battery.',
        `1. Call or text ${data.travellerName}.`,
        `2. If you get no answer, call 112 in Iceland, or ${EMERGENCY_NUMBER_FROM_ABROAD} from abroad, and read out the details above.`,
        'Varða has not alerted any rescuers. We will write again if there is a check-in.',
      ],
    };
  },
  safety_all_clear: ({ travellerName, destName, expectedArrival, action, checkedInAt }) => {
    const outcome = {
      arrive: `Arrived at ${destName}.`,
      auto_arrive: `Their phone reached ${destName}.`,
      extend: `Still on the way to ${destName}, now expected ${formatTime(expectedArrival)}.`,
      cancel: `They ended tracking for the trip to ${destName}.`,
    }[action];
    return {
      title: `All clear: ${travellerName} has checked in`,
      body: `${outcome} Check-in: ${formatTime(checkedInAt)}. If you called 112, tell them.`,
    };
  },
  safety_ended: ({ travellerName, destName, hasArrived }) => ({
    title: hasArrived ? `${travellerName} has arrived` : `${travellerName} ended tracking`,
    body: `The trip to ${destName} is no longer tracked.`,
  }),
  safety_released: ({ travellerName, destName, hadAlarm }) => ({
    title: `You are no longer the emergency contact of ${travellerName}`,
    body: `You will hear nothing more about the trip to ${destName}.${hadAlarm ? ' This is not an all-clear: there has been no check-in since the alarm.' : ''}`,
  }),

  safety_traveller_deleted: ({ expectedArrival, alarmState }) => {
    const outcome = {
      none: 'You will get no alarm for this trip.',
      open: `This is not an all-clear: there has been no check-in since the alarm. If you can’t reach them, call 112 in Iceland, or ${EMERGENCY_NUMBER_FROM_ABROAD} from abroad.`,
      cleared: 'They had checked in after the alarm. If you called 112, tell them.',
    }[alarmState];
    return {
      title: 'Your friend’s trip is no longer tracked',
      body: `The traveller who was expected on ${formatTime(expectedArrival)} has deleted their Varða account. ${outcome}`,
    };
  },
  account_deleted: () => ({
    title: 'An account was deleted',
    body: 'Its notifications have been removed.',
  }),
};

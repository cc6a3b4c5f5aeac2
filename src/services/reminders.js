import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { t } from '../i18n';

// Notifee throws on a time that has passed by the moment that it looks.
const MARGIN_MS = 2_000;

const inTurn = pLimit(1);
const pressListeners = new Set();
const scheduled = new Map();

const isAllowed = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

// Android reads a notification's text as HTML.
const asText = (text) => (Platform.OS === 'android' ? escapeHtml(text) : text);

/** Changes only what differs, so that little is lost if the app is suspended halfway. */
async function replaceAll(wanted) {
  const pending = await notifee.getTriggerNotificationIds();
  const obsolete = pending.filter((id) => !wanted.some((reminder) => reminder.id === id));
  if (obsolete.length > 0) await notifee.cancelTriggerNotifications(obsolete);

  const channelId = await notifee.createChannel({ id: 'reminders', name: t('settings.reminders') });
  for (const reminder of wanted) {
    const { id, at, title, body } = reminder;
    const isInPlace = pending.includes(id) && scheduled.get(id) === JSON.stringify(reminder);
    if (isInPlace || at < Date.now() + MARGIN_MS) continue;
    await notifee.createTriggerNotification(
      {
        id,
        title: asText(title),
        body: asText(body),
        android: { channelId, smallIcon: 'notification_icon', pressAction: { id: 'default' } },
      },
      // An inexact alarm, which needs no permission.
      {
        type: TriggerType.TIMESTAMP,
        timestamp: at,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
    scheduled.set(id, JSON.stringify(reminder));
  }
}

async function onEvent({ type }) {
  if (type === EventType.PRESS) pressListeners.forEach((listener) => listener());
}

/** Call it once, from the entry file: Notifee takes a single background handler, outside React. */
export function createReminders() {
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
  return {
    requestPermission: async () => isAllowed(await notifee.requestPermission({ badge: false })),
    isPermitted: async () => isAllowed(await notifee.getNotificationSettings()),
    replaceAll: (wanted) => inTurn(replaceAll, wanted),
    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}

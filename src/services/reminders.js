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
let scheduled = null;

const isAllowed = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

// Android reads a notification's text as HTML.
const asText = (text) => (Platform.OS === 'android' ? escapeHtml(text) : text);

async function replaceAll(wanted) {
  const plan = JSON.stringify(wanted);
  if (plan === scheduled) return;
  scheduled = null;
  await notifee.cancelTriggerNotifications();
  const channelId = await notifee.createChannel({ id: 'reminders', name: t('settings.reminders') });
  for (const { id, at, title, body } of wanted) {
    if (at < Date.now() + MARGIN_MS) continue;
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
  }
  scheduled = plan;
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

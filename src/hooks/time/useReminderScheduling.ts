import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notifier } from '@/device/types';

import { useDevice } from '@/context/device';
import {
  calculateReminderTimestamps,
  REMINDER_IDS,
  type ReminderTimestamps,
} from '@/domain/reminders';
import { i18n } from '@/i18n';

import { usePermission } from '../device/usePermission';
import { useClock } from './useClock';

async function reconcileNotifications(
  notifier: Notifier,
  timestamps: ReminderTimestamps,
): Promise<void> {
  await Promise.allSettled(
    REMINDER_IDS.map((id) => {
      const timestampMs = timestamps[id];
      if (timestampMs === undefined || timestampMs <= Date.now()) {
        return notifier.cancel(id);
      }
      return notifier.schedule({
        body: i18n.t(`time.reminders.${id}.body`),
        id,
        timestampMs,
        title: i18n.t(`time.reminders.${id}.title`),
      });
    }),
  );
}

/** Keeps the scheduled notifications in line with the clock. */
export function useReminderScheduling(): void {
  const { notifier } = useDevice();
  const { language } = useTranslation().i18n;
  const { requestPermission, state: permissionState } = usePermission('notifications');
  const { now, runningSession, sessions } = useClock();
  const { break: breakMs, clockOut: clockOutMs } = calculateReminderTimestamps(sessions, now);
  const isClockedIn = runningSession !== undefined;
  const lastUpdateRef = useRef(Promise.resolve());

  // Updates run in sequence, so that a slow schedule call cannot undo a later cancellation.
  const updateNotifications = useEffectEvent((timestamps: ReminderTimestamps) => {
    lastUpdateRef.current = lastUpdateRef.current.then(() =>
      reconcileNotifications(notifier, timestamps),
    );
  });

  useEffect(() => {
    if (isClockedIn && permissionState === 'undetermined') {
      void requestPermission();
    }
  }, [isClockedIn, permissionState, requestPermission]);

  useEffect(() => {
    if (permissionState !== undefined) {
      updateNotifications(
        permissionState === 'granted' ? { break: breakMs, clockOut: clockOutMs } : {},
      );
    }
  }, [breakMs, clockOutMs, language, permissionState]);
}

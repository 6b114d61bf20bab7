import { captureException, type ErrorEvent, type Exception, getClient, init } from '@sentry/react-native';
import { dropRight } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { CrashReporter } from '../crash-reporter';

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'environment',
  'sdk',
  'debug_meta',
] as const;
const FRAME_FIELDS = ['filename', 'function', 'lineno', 'colno', 'in_app'] as const;
const ERROR_CLASS_PATTERN = /^[A-Za-z]*Error$/;

/** Omits the message, which can quote any value. */
function filterException({ type = '', value = '', mechanism, stacktrace }: Exception): Exception {
  // `Error.stack` starts with the message, so a line of it that resembles a frame is parsed as an innermost frame.
  const messageFrames = getClient()?.getOptions().stackParser(`${type}: ${value}`) ?? [];
  const frames = dropRight(stacktrace?.frames ?? [], messageFrames.length);
  return {
    type: ERROR_CLASS_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: { frames: frames.map((frame) => pick(frame, FRAME_FIELDS)) },
  };
}

/** Copies the allowed fields to a new event, so that a field added by a later SDK version is not sent. */
function filterEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...pick(event, EVENT_FIELDS),
    type: undefined,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(filterException) },
  };
}

/** Starts Sentry. Without a `dsn`, Sentry is not loaded and nothing is reported. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { captureError: () => undefined };
  init({
    dsn,
    release: Constants.expoConfig?.version,
    // The native SDKs send their own events, which `beforeSend` never sees.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend(event, hint) {
      hint.attachments = [];
      return filterEvent(event);
    },
  });
  return { captureError: (error) => void captureException(error) };
}

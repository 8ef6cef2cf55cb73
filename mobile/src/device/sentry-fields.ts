import type {
  ErrorEvent,
  Event,
  Exception,
  StackFrame,
  TransactionEvent,
} from '@sentry/react-native';
import { Platform } from 'react-native';

const ERROR_CLASS = /^[A-Za-z]*Error$/;
const BUNDLE = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;
const ROUTE_PATTERN = /^[A-Za-z/()[\]+_.-]+$/;

/** An error's message may quote a name or a reading, so a crash is its class and its place. */
export function allowedCrashFields(event: ErrorEvent): ErrorEvent {
  return {
    ...commonFields(event),
    type: undefined,
    level: event.level,
    exception: { values: event.exception?.values?.map(exceptionFields) },
  };
}

export function allowedTimingFields(event: TransactionEvent): TransactionEvent {
  const common = commonFields(event);
  const trace = event.contexts?.trace;
  return {
    ...common,
    type: 'transaction',
    transaction: ifLike(ROUTE_PATTERN, event.transaction),
    start_timestamp: event.start_timestamp,
    contexts: {
      ...common.contexts,
      trace: trace && { op: 'ui.load', trace_id: trace.trace_id, span_id: trace.span_id },
    },
  };
}

function commonFields({ event_id, timestamp, release, environment }: Event): Event {
  return {
    event_id,
    timestamp,
    release,
    environment,
    platform: 'javascript',
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    sdk: { settings: { infer_ip: 'never' } },
  };
}

function exceptionFields({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type: ifLike(ERROR_CLASS, type) ?? 'Error',
    mechanism: { type: 'generic', handled: mechanism?.handled },
    stacktrace: { frames: stacktrace?.frames?.map(frameFields) },
  };
}

// No function name: a message's later lines can be parsed as frames. Source maps restore it.
function frameFields({ filename, lineno, colno }: StackFrame): StackFrame {
  return ifLike(BUNDLE, filename) ? { filename, lineno, colno } : { filename: 'elsewhere' };
}

function ifLike(pattern: RegExp, text = '') {
  return pattern.test(text) ? text : undefined;
}

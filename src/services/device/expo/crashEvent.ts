import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

export const SYNC_KIND_TAG = 'sync.kind';
export const SYNC_CODE_TAG = 'sync.code';

const IDENTIFIER_PATTERN = /^[a-z][A-Za-z_.-]*$/;

/**
 * Rebuilds an event from the fields that cannot hold user input. A name has no pattern to
 * search for, so error messages, breadcrumbs, extras, requests and the user are dropped whole.
 */
export function removePersonalData(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { manufacturer: device?.manufacturer, model: device?.model },
    },
    exception: event.exception && { values: event.exception.values?.map(scrubException) },
    ...describeFailedSync(event.tags),
  };
}

function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    // The stack parser also reads the lines of a multi-line message, as frames with no line number.
    stacktrace: {
      frames: stacktrace?.frames?.filter((frame) => frame.lineno !== undefined).map(scrubFrame),
    },
  };
}

function scrubFrame(frame: StackFrame): StackFrame {
  return {
    platform: frame.platform,
    module: frame.module,
    filename: frame.filename,
    abs_path: frame.abs_path,
    function: frame.function,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  };
}

function describeFailedSync(tags: ErrorEvent['tags']): Pick<ErrorEvent, 'message' | 'tags'> {
  if (tags?.[SYNC_KIND_TAG] === undefined) {
    return {};
  }
  const kind = toIdentifier(tags[SYNC_KIND_TAG]);
  const code = toIdentifier(tags[SYNC_CODE_TAG]);
  return {
    message: `Failed sync: ${kind} (${code})`,
    tags: { [SYNC_KIND_TAG]: kind, [SYNC_CODE_TAG]: code },
  };
}

function toIdentifier(value: unknown): string {
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value) ? value : 'unknown';
}

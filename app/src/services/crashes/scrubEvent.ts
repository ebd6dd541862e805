import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

// In a browser, a frame of inline code is named after the page, whose address
// may hold an invitation code or a sign-in token.
const scriptName = (path?: string): string | undefined =>
  /[^/]+\.(js|jsbundle|bundle)(?=$|[?#])/.exec(path ?? '')?.[0];

function scrubFrame(frame: StackFrame): StackFrame {
  const script = scriptName(frame.filename);
  return {
    filename: script && `app:///${script}`,
    function: frame.function,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  };
}

/** An error's message goes too, since it can quote whatever was being handled. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: { frames: stacktrace?.frames?.map(scrubFrame) },
  };
}

/** Keeps the listed fields alone, so whatever a later SDK adds is left out too. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { model: device?.model },
    },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

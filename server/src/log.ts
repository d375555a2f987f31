import { type DestinationStream, type Logger, pino } from 'pino';

/** An error's message may quote a URL, with coordinates or a key, so only its kind and origin are logged. */
function describeFault(fault: NodeJS.ErrnoException): object {
  return { name: fault.name, code: fault.code, frames: fault.stack?.match(/(?<=^ +at ).*/gm) };
}

/** JSON lines, by default on standard output. Log an error as `{ fault }`. */
export function createLog(destination?: DestinationStream): Logger {
  return pino({ base: null, serializers: { fault: describeFault } }, destination);
}

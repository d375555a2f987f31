import type { Coordinates } from '@windchill/core/places/place';
import { runName, type Step, type StepMessages } from '@windchill/server/layer/model';

import { type Responder, text } from './loopback';
import { type Air, gridRows, writeStep } from '../../dev/grib-writer';

/** Null for a step that has not been published. */
type MessagesOf = (step: Step) => StepMessages | null;

const PATH = /^\/gfs\.(\d{4})(\d\d)(\d\d)\/(\d\d)\/atmos\/gfs\.t\4z\.pgrb2\.0p25\.f(\d{3})(\.idx)?$/;
/** Where the run and the step stand in a message of GFS's. */
const [RUN_AT, STEP_AT] = [28, 127];

/** The same messages, as those of another step. */
export function restamped(messages: StepMessages, { runMs, stepHours }: Step): StepMessages {
  const run = new Date(runMs);
  function restamp(message: Uint8Array) {
    const copy = Buffer.from(message);
    copy.writeUInt16BE(run.getUTCFullYear(), RUN_AT);
    copy.set([run.getUTCMonth() + 1, run.getUTCDate(), run.getUTCHours()], RUN_AT + 2);
    copy.writeUInt32BE(stepHours, STEP_AT);
    return copy;
  }
  const { temp, eastward, northward } = messages;
  return { temp: restamp(temp), eastward: restamp(eastward), northward: restamp(northward) };
}

/** Weather that is the same at every step. */
export function steadyWeather(airAt: (point: Coordinates) => Air, columns = 72) {
  const air = gridRows(columns).map((row) => row.map(airAt));
  const messages = writeStep({ runMs: 0, stepHours: 0 }, air);
  return (step: Step) => restamped(messages, step);
}

/** NOAA's bucket: for each step a file, read by range, and its index. Look-alikes lie among the three messages. */
export function gfsFiles(messagesOf: MessagesOf): Responder {
  return (response, call) => {
    const [, year, month, day, hour, stepHours, isIndex] = PATH.exec(call.url.pathname) ?? [];
    const step = { runMs: Date.parse(`${year}-${month}-${day}T${hour}:00Z`), stepHours: Number(stepHours) };
    const messages = year ? messagesOf(step) : null;
    if (!messages) return text('<Error><Code>NoSuchKey</Code></Error>', 404)(response, call);

    const other = Buffer.alloc(100);
    const file = Object.entries({
      'TMP:2 mb': other,
      'UGRD:10 mb': other,
      'APTMP:2 m above ground': other,
      'TMP:2 m above ground': messages.temp,
      'RH:2 m above ground': other,
      'UGRD:10 m above ground': messages.eastward,
      'VGRD:10 m above ground': messages.northward,
      'ICEG:10 m above mean sea level': other,
    });
    let offset = 0;
    let index = '';
    for (const [row, [name, bytes]] of file.entries()) {
      if (call.headers.range === `bytes=${offset}-${offset + bytes.length - 1}`)
        return response.writeHead(206).end(bytes);
      index += `${row + 1}:${offset}:d=${runName(step.runMs)}:${name}:${step.stepHours} hour fcst:\n`;
      offset += bytes.length;
    }
    return (isIndex ? text(index) : text('', 416))(response, call);
  };
}

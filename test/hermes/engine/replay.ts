import { textOf } from './text';

const HEADER_BYTES = 4;
const SHOWN_LENGTH = 2000;

const shown = (request = 'nothing more') => request.slice(0, SHOWN_LENGTH);

/** Answers from what scripts/hermes/recording.ts kept, so long as Hermes asks what Node asked. */
export function replayOf(recording) {
  const dataStart = HEADER_BYTES + new DataView(recording.buffer).getUint32(0, true);
  const { input, calls } = JSON.parse(textOf(recording.subarray(HEADER_BYTES, dataStart)));
  const dataAt = ([start, end]) => recording.subarray(dataStart + start, dataStart + end);

  let callsMade = 0;
  // The app may take the error for a failure of the disk and carry on, so it is printed and kept.
  let hasStrayed = false;

  function take(request?) {
    const call = calls[callsMade];
    const recorded = call && textOf(dataAt(call.request));
    if (recorded !== request && !hasStrayed) {
      hasStrayed = true;
      print(`Node asked for   ${shown(recorded)}\nHermes asked for ${shown(request)}`);
    }
    if (hasStrayed) throw new Error('The engines asked the host for different things.');

    callsMade += 1;
    return call;
  }

  return {
    input,
    ask(request) {
      const { kind, reply, isAsync } = take(request);
      const answer = { kind, data: dataAt(reply) };
      return isAsync ? Promise.resolve(answer) : answer;
    },
    /** Throws unless every recorded call was made, and no other. */
    end: () => void take(),
  };
}

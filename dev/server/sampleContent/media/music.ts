const SAMPLE_RATE = 16_000;
const WAV_HEADER_SIZE = 44;
const NOTE_DURATION_SEC = 2.5;
const STEP_DURATION_SEC = 0.32;
/** I, vi, IV and V, in semitones above the tonic. */
const CHORDS = [
  [0, 7, 12, 16, 19],
  [-3, 4, 9, 12, 16],
  [-7, 0, 5, 9, 12],
  [-5, 2, 7, 11, 14],
];
const ARPEGGIO_INDEXES = [0, 1, 2, 3, 4, 3, 2, 1, 0, 2, 1, 3, 2, 4, 3, 2];

/** Returns the header of a 16-bit mono WAV file with `dataSize` bytes of samples. */
export function createWavHeader(dataSize: number): Buffer {
  const header = Buffer.alloc(WAV_HEADER_SIZE);
  header.write("RIFF", 0);
  header.writeUInt32LE(WAV_HEADER_SIZE - 8 + dataSize, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write("data", 36);
  header.writeUInt32LE(dataSize, 40);
  return header;
}

/** An electric-piano tone: a soft attack, and an overtone that fades before the fundamental. */
function synthesizeNote(midiNote: number): Float32Array {
  const frequency = 440 * 2 ** ((midiNote - 69) / 12);
  return new Float32Array(NOTE_DURATION_SEC * SAMPLE_RATE).map((_sample, index) => {
    const time = index / SAMPLE_RATE;
    const phase = 2 * Math.PI * frequency * time;
    const envelope = Math.min(1, time * 100) * (1 - time / NOTE_DURATION_SEC) ** 4;
    return 6000 * envelope * (Math.sin(phase) + 0.4 * Math.exp(-4 * time) * Math.sin(2 * phase));
  });
}

/** Returns a WAV file of gentle arpeggios in the major key of `tonicMidiNote`. */
export function generateMusicWav(durationSec: number, tonicMidiNote = 57): Buffer {
  const samples = new Int16Array(Math.round(durationSec * SAMPLE_RATE));
  const chordNotes = CHORDS.map((chord) =>
    chord.map((interval) => synthesizeNote(tonicMidiNote + interval)),
  );
  const stepSampleCount = Math.round(STEP_DURATION_SEC * SAMPLE_RATE);
  const stepCount = Math.max(1, (durationSec - NOTE_DURATION_SEC) / STEP_DURATION_SEC);

  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const chordIndex = Math.floor(stepIndex / ARPEGGIO_INDEXES.length) % CHORDS.length;
    const noteIndex = ARPEGGIO_INDEXES[stepIndex % ARPEGGIO_INDEXES.length] ?? 0;
    const note = chordNotes[chordIndex]?.[noteIndex] ?? new Float32Array();
    const target = samples.subarray(stepIndex * stepSampleCount).subarray(0, note.length);
    for (let index = 0; index < target.length; index++) {
      target[index] = (target[index] ?? 0) + (note[index] ?? 0);
    }
  }
  return Buffer.concat([createWavHeader(samples.byteLength), Buffer.from(samples.buffer)]);
}

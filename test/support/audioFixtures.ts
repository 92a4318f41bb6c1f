const SAMPLE_RATE = 44_100;
const MP3_KILOBITS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];

function encodeUint32(...values: number[]) {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32BE(value, 4 * index));
  return bytes;
}

/** Returns silent MPEG-1 Layer III frames, with no Xing header. */
export function createMp3Frames(durationSec: number, kilobits = 128) {
  const frame = Buffer.alloc(Math.floor((144_000 * kilobits) / SAMPLE_RATE));
  frame.set([0xff, 0xfb, MP3_KILOBITS.indexOf(kilobits) << 4, 0xc0]);
  return Buffer.alloc(frame.length * Math.round((durationSec * SAMPLE_RATE) / 1152), frame);
}

function createId3Frame(id: string, content: Buffer) {
  return Buffer.concat([Buffer.from(id), encodeUint32(content.length), Buffer.alloc(2), content]);
}

export function createId3Tag(title: string, artwork?: Buffer) {
  const frames = [createId3Frame("TIT2", Buffer.from(`\0${title}`, "latin1"))];
  if (artwork) {
    frames.push(
      createId3Frame("APIC", Buffer.concat([Buffer.from("\0image/jpeg\0\x03\0"), artwork])),
    );
  }
  const content = Buffer.concat(frames);
  const sizeBytes = [21, 14, 7, 0].map((shift) => (content.length >> shift) & 0x7f);
  return Buffer.concat([Buffer.from("ID3\x03\0\0"), Buffer.from(sizeBytes), content]);
}

function createAtom(type: string, ...parts: Buffer[]) {
  const content = Buffer.concat(parts);
  return Buffer.concat([encodeUint32(8 + content.length), Buffer.from(type), content]);
}

export function createFileTypeAtom(brand: string) {
  return createAtom("ftyp", Buffer.from(brand), encodeUint32(0), Buffer.from(`${brand}isom`));
}

/** Returns a 30-second MP4 container with one track, whose samples are zeros. */
export function createMp4({
  brand = "M4A ",
  handler = "soun",
  codec = "mp4a",
  isMoovLast = false,
} = {}) {
  const sampleCount = Math.round((30 * SAMPLE_RATE) / 1024);
  const sampleSize = 16;
  const duration = sampleCount * 1024;
  const sampleEntry = createAtom(
    codec,
    encodeUint32(0, 1, 0, 0, 0x1_0010, 0, SAMPLE_RATE * 0x1_0000),
  );
  const sampleTable = createAtom(
    "stbl",
    createAtom("stsd", encodeUint32(0, 1), sampleEntry),
    createAtom("stts", encodeUint32(0, 1, sampleCount, 1024)),
    createAtom("stsz", encodeUint32(0, 0, sampleCount, ...Array(sampleCount).fill(sampleSize))),
  );
  const track = createAtom(
    "trak",
    createAtom("tkhd", encodeUint32(7, 0, 0, 1, 0, duration), Buffer.alloc(60)),
    createAtom(
      "mdia",
      createAtom("mdhd", encodeUint32(0, 0, 0, SAMPLE_RATE, duration, 0)),
      createAtom("hdlr", encodeUint32(0, 0), Buffer.from(handler), Buffer.alloc(13)),
      createAtom("minf", sampleTable),
    ),
  );
  const movieHeader = createAtom(
    "mvhd",
    encodeUint32(0, 0, 0, SAMPLE_RATE, duration),
    Buffer.alloc(80),
  );
  const atoms = [
    createAtom("moov", movieHeader, track),
    createAtom("mdat", Buffer.alloc(sampleCount * sampleSize)),
  ];
  return Buffer.concat([createFileTypeAtom(brand), ...(isMoovLast ? atoms.reverse() : atoms)]);
}

import { open } from "node:fs/promises";

const RIFF_SIZE_OFFSET = 4;
const FIRST_CHUNK_OFFSET = 12;
const CHUNK_HEADER_SIZE = 8;
const MAX_HEADER_SIZE = 64 * 1024;

function findDataChunkOffset(header: Buffer): number | undefined {
  let offset = FIRST_CHUNK_OFFSET;
  while (offset + CHUNK_HEADER_SIZE <= header.length) {
    if (header.toString("latin1", offset, offset + 4) === "data") return offset;
    const chunkSize = header.readUInt32LE(offset + 4);
    offset += CHUNK_HEADER_SIZE + chunkSize + (chunkSize % 2);
  }
  return undefined;
}

/** Fills in the sizes that a streaming recorder leaves at 0, which players read as no audio. */
export async function completeWavHeader(filePath: string, fileSize: number): Promise<void> {
  const file = await open(filePath, "r+");
  try {
    const header = Buffer.alloc(Math.min(fileSize, MAX_HEADER_SIZE));
    await file.read(header, 0, header.length, 0);
    const dataOffset = findDataChunkOffset(header);
    if (dataOffset === undefined || header.readUInt32LE(dataOffset + 4) > 0) return;
    header.writeUInt32LE(fileSize - CHUNK_HEADER_SIZE, RIFF_SIZE_OFFSET);
    header.writeUInt32LE(fileSize - dataOffset - CHUNK_HEADER_SIZE, dataOffset + 4);
    await file.write(header, 0, dataOffset + CHUNK_HEADER_SIZE, 0);
  } finally {
    await file.close();
  }
}

import { strFromU8 } from 'fflate';

const MAX_SENTENCE_LENGTH = 256;

/** A `$` inside a line starts a new sentence: the end of the previous one was lost. */
function sliceLastSentence(text: string): string {
  const startIndex = text.lastIndexOf('$');
  return startIndex === -1 ? '' : text.slice(startIndex);
}

function removeCarriageReturn(line: string): string {
  return line.endsWith('\r') ? line.slice(0, -1) : line;
}

/** Splits a byte stream into sentences. The result is independent of the fragment boundaries. */
export class LineAssembler {
  private partialLine = '';

  /** Returns the completed lines as Latin-1 text, because the checksum is defined over bytes. */
  appendBytes(bytes: Uint8Array): string[] {
    const lines = (this.partialLine + strFromU8(bytes, true)).split('\n').map(sliceLastSentence);
    const partialLine = lines.pop() ?? '';
    const isOverlong = removeCarriageReturn(partialLine).length > MAX_SENTENCE_LENGTH;
    this.partialLine = isOverlong ? '' : partialLine;
    return lines
      .map(removeCarriageReturn)
      .filter(line => line.length > 0 && line.length <= MAX_SENTENCE_LENGTH);
  }

  discardPartialLine(): void {
    this.partialLine = '';
  }
}

import { Buffer } from 'node:buffer';

// fflate selects its decoder when it is loaded, and Hermes has no TextDecoder.
delete globalThis.TextDecoder;
const { decodeText } = require('./decodeText');

test.each(['', '50.1,8.2', 'Süd,50.1 € 🚧'])('decodes %j from UTF-8', text => {
  expect(decodeText(Buffer.from(text))).toBe(text);
});

test('removes a byte order mark', () => {
  expect(decodeText(Buffer.from('\uFEFFSüd'))).toBe('Süd');
});

test.each(['Süd,50.1', 'Café'])('decodes %j from Latin-1', text => {
  expect(decodeText(Buffer.from(text, 'latin1'))).toBe(text);
});

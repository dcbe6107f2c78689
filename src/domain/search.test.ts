import { buildRecord } from '@test/builders';

import type { VinylRecord } from './record';
import { createSearchIndex, searchRecords } from './search';

const otherRecord = buildRecord({ artist: 'Basalt', title: '1000 Acb Rivers' });

function findRecords(records: VinylRecord[], query: string) {
  return searchRecords(createSearchIndex(records), query);
}

it.each<[string, Partial<VinylRecord>]>([
  ['tiesto', { artist: 'Tiësto' }],
  ['bjork', { artist: 'Björk' }],
  ['BJÖRK', { artist: 'Bjork' }],
  ['mo', { artist: 'MØ' }],
  ['кино', { artist: 'КИНО' }],
  ['방ㅌ', { artist: '방탄' }],
  ['tide harbour', { artist: 'Harbour Lights', title: 'Slow Tide' }],
  ['acdc', { artist: 'AC/DC' }],
  ['ac/dc', { artist: 'AC/DC' }],
  ['dont', { title: 'Don’t Stop' }],
  ['meridian', { label: 'Meridian' }],
  ['mrd1042', { catalogNo: 'MRD-1042' }],
  ['soul', { genres: ['Jazz', 'Soul'] }],
  ['signed', { notes: 'First pressing,\nsigned' }],
  ['0075678164125', { barcode: '075678164125' }],
  ['075678164125', { barcode: '0075678164125' }],
  ['0-75678-16412-5', { barcode: '075678164125' }],
])('finds by %s the record with %j', (query, fields) => {
  const record = buildRecord(fields);

  expect(findRecords([otherRecord, record], query)).toEqual([record]);
});

it.each(['100%', 'a_b', '"', '.*', '\\', '('])('treats %s as plain text', (query) => {
  const record = buildRecord({ title: `Plain ${query} Text` });

  expect(findRecords([otherRecord, record], query)).toEqual([record]);
});

it('requires every word', () => {
  expect(findRecords([otherRecord], 'basalt zither')).toEqual([]);
});

it('does not match an empty field as the text "null"', () => {
  expect(findRecords([otherRecord], 'null')).toEqual([]);
});

it('returns every record for a blank query', () => {
  expect(findRecords([otherRecord], '  ')).toEqual([otherRecord]);
});

it('finds an edited record by its new title', () => {
  const edited = { ...otherRecord, title: 'Low Orbit' };
  findRecords([otherRecord], 'orbit');

  expect(findRecords([edited], 'orbit')).toEqual([edited]);
});

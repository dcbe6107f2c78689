import {
  cleanDiscogsArtist,
  cleanDiscogsCatalogNo,
  cleanDiscogsLabel,
  parseDiscogsFormat,
  splitDiscogsFormat,
} from './discogs';

it.each([
  ['America (2)', 'America'],
  ['Basalt / Umber (5) / Kite Season', 'Basalt / Umber / Kite Season'],
  ['Amber*, Basalt* & Umber (12)*', 'Amber, Basalt & Umber'],
  ['D*Note', 'D*Note'],
  ['Basalt = バサルト*', 'Basalt'],
  ['Class Of (1984)', 'Class Of (1984)'],
])('cleans the artist %s to %s', (credit, expected) => {
  expect(cleanDiscogsArtist(credit)).toBe(expected);
});

it.each([
  ['Meridian (3)', 'Meridian'],
  ['Not On Label (Basalt Self-released)', null],
  ['', null],
])('cleans the label "%s" to %s', (label, expected) => {
  expect(cleanDiscogsLabel(label)).toBe(expected);
});

it.each([
  [' MRD 1042 ', 'MRD 1042'],
  ['none', null],
  ['None', null],
])('cleans the catalogue number "%s" to %s', (catalogNo, expected) => {
  expect(cleanDiscogsCatalogNo(catalogNo)).toBe(expected);
});

it.each([
  ['2xLP, Album, RE', 'record', 'lp', 33],
  ['7", Single', 'record', 'single', 45],
  ['7", EP', 'record', 'ep', null],
  ['12"', 'record', 'single', null],
  ['10", Album', 'record', 'lp', null],
  ['Shellac, 10"', 'record', 'single', 78],
  ['LP, Album + 7", Single', 'record', 'lp', 33],
  ['CD, Single + LP, Album', 'record', 'lp', 33],
  ['2x12" + Album, Ltd', 'record', 'lp', null],
  ['3xLP + Box', 'record', 'boxSet', 33],
  ['Vinyl, LP, Album, 45 RPM', 'record', 'lp', 45],
  ['Vinyl, 7", 33 ⅓ RPM, Single', 'record', 'single', 33],
  ['Vinyl, 12", 33 ⅓ RPM, 45 RPM, Maxi-Single', 'record', 'single', null],
  ['Vinyl, LP, 16 ⅔ RPM', 'record', 'lp', null],
  ['Box, Comp, Ltd', 'unknown', 'boxSet', null],
  ['', 'unknown', 'other', null],
  ['CD, Album', 'other', 'other', null],
  ['Box + 4xCD', 'other', 'other', null],
  ['Laserdisc, 12"', 'other', 'other', null],
])('reads the format "%s" as %s, %s, %s', (description, medium, format, speed) => {
  expect(parseDiscogsFormat(splitDiscogsFormat(description))).toEqual({ medium, format, speed });
});

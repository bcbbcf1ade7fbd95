import { createDevice, exportFile, parseCsv } from '../../support/archives';

const POSITION = { latitude: -33.4489, longitude: -70.6693, locationAccuracyM: 4.2 };

async function exportOccurrence(seed, includesLocation = true) {
  const { runtime } = await createDevice([seed]);
  return parseCsv((await exportFile(runtime, { format: 'darwinCore', includesLocation })).bytes)[0];
}

test('a complete record fills the occurrence terms', async () => {
  const occurrence = await exportOccurrence({
    ...POSITION,
    id: 'record-1',
    observedAt: '2026-01-15T23:02:11-03:00',
    flowerName: 'タンポポ',
    insectGroup: 'ハチ目',
    insectName: 'セイヨウミツバチ',
    behaviour: 'nectar',
    weather: 'sunny',
    memo: '2匹',
    observerName: '3班',
  });

  expect(occurrence).toEqual({
    occurrenceID: 'record-1',
    basisOfRecord: 'HumanObservation',
    datasetName: 'みどり公園',
    eventDate: '2026-01-15',
    eventTime: '23:02:11-03:00',
    eventRemarks: 'weather: sunny',
    recordedBy: '3班',
    decimalLatitude: '-33.4489',
    decimalLongitude: '-70.6693',
    geodeticDatum: 'EPSG:4326',
    coordinateUncertaintyInMeters: '5',
    informationWithheld: '',
    kingdom: 'Animalia',
    order: 'Hymenoptera',
    scientificName: 'Hymenoptera',
    taxonRank: 'order',
    vernacularName: 'セイヨウミツバチ',
    verbatimIdentification: 'セイヨウミツバチ',
    associatedTaxa: '"visits flowers of":"タンポポ"',
    behavior: 'feeding on nectar',
    occurrenceRemarks: '2匹',
  });
});

test('a record without a flower has no association', async () => {
  expect(await exportOccurrence({})).toMatchObject({ associatedTaxa: '' });
});

test('a suggestion is not an identification', async () => {
  const suggestions = [{ rank: 1, label: 'diptera', confidence: 0.9, modelVersion: '1' }];

  expect(await exportOccurrence({ suggestions })).toMatchObject({
    scientificName: 'Animalia',
    taxonRank: 'kingdom',
  });
});

test('a dictionary insect without a group has the order from the dictionary', async () => {
  expect(await exportOccurrence({ insectName: 'ニホンミツバチ' })).toMatchObject({
    scientificName: 'Hymenoptera',
  });
});

test('an unconfirmed time is remarked on', async () => {
  expect(await exportOccurrence({ timeSource: 'manual-needed' })).toMatchObject({
    eventRemarks: 'date and time not confirmed',
  });
});

test('without positions the coordinates are declared withheld', async () => {
  expect(await exportOccurrence(POSITION, false)).toMatchObject({
    decimalLatitude: '',
    decimalLongitude: '',
    geodeticDatum: '',
    coordinateUncertaintyInMeters: '',
    informationWithheld: 'coordinates withheld',
  });
});

test('a name that looks like a formula stays text', async () => {
  expect(await exportOccurrence({ observerName: '=1+1' })).toMatchObject({ recordedBy: "'=1+1" });
});

import type { Behaviour, InsectGroupKey } from '../../../types/models';
import { getLocalDate } from '../dateTime';
import { findDictionaryGroup } from '../dictionary';
import { findGroupKey } from '../names';
import type { CsvRecord } from './csvRecord';
import type { CsvColumns } from './encodeCsv';

const KINGDOM = 'Animalia';

const ORDER_NAMES: Record<InsectGroupKey, string | null> = {
  hymenoptera: 'Hymenoptera',
  lepidoptera: 'Lepidoptera',
  diptera: 'Diptera',
  coleoptera: 'Coleoptera',
  hemiptera: 'Hemiptera',
  other: null,
};

const BEHAVIOUR_TERMS: Record<Behaviour, string | null> = {
  nectar: 'feeding on nectar',
  pollen: 'collecting or feeding on pollen',
  resting: 'resting',
  other: 'other',
  unknown: null,
};

/** Uses the group that a person chose or, without one, that of the dictionary insect; never a suggestion. */
function getOrderName(record: CsvRecord): string | null {
  const groupKey = findGroupKey(record.insectGroup ?? findDictionaryGroup(record.insectName));
  return groupKey && ORDER_NAMES[groupKey];
}

function formatEventRemarks({ weather, timeSource }: CsvRecord): string {
  const remarks = [
    weather !== 'unknown' && `weather: ${weather}`,
    timeSource === 'manual-needed' && 'date and time not confirmed',
  ];
  return remarks.filter(Boolean).join(' | ');
}

/** Returns the columns of a Darwin Core occurrence table (https://dwc.tdwg.org/terms/). */
export function createDarwinCoreColumns(includesLocation: boolean): CsvColumns<CsvRecord> {
  return {
    occurrenceID: (record) => record.id,
    basisOfRecord: () => 'HumanObservation',
    datasetName: (record) => record.surveyName,
    eventDate: (record) => getLocalDate(record.observedAt),
    eventTime: (record) => record.observedAt.slice(record.observedAt.indexOf('T') + 1),
    eventRemarks: formatEventRemarks,
    recordedBy: (record) => record.observerName,
    decimalLatitude: (record) => record.latitude,
    decimalLongitude: (record) => record.longitude,
    geodeticDatum: (record) => (record.latitude === null ? null : 'EPSG:4326'),
    // The standard forbids 0, and the circle must contain the true position.
    coordinateUncertaintyInMeters: ({ locationAccuracyM }) =>
      locationAccuracyM ? Math.ceil(locationAccuracyM) : null,
    informationWithheld: () => (includesLocation ? null : 'coordinates withheld'),
    kingdom: () => KINGDOM,
    order: getOrderName,
    scientificName: (record) => getOrderName(record) ?? KINGDOM,
    taxonRank: (record) => (getOrderName(record) ? 'order' : 'kingdom'),
    vernacularName: (record) => record.insectName,
    verbatimIdentification: (record) => record.insectName || record.insectGroup,
    associatedTaxa: ({ flowerName }) => flowerName && `"visits flowers of":${JSON.stringify(flowerName)}`,
    behavior: (record) => BEHAVIOUR_TERMS[record.behaviour],
    occurrenceRemarks: (record) => record.memo,
  };
}

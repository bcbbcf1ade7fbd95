import type { Settings } from '../../types/models';
import { DEFAULT_SETTINGS, getSettings } from '../database/settingsRepository';
import { useQuery } from './useQuery';

/** Returns the defaults until the stored settings have loaded. */
export function useSettings(): Settings {
  const query = useQuery(getSettings);
  return query.status === 'ready' ? query.data : DEFAULT_SETTINGS;
}

import type { InsectField } from '../../types/models';
import { findDefaultInsectField, loadNetwork } from '../database/networkQueries';
import type { NetworkFilter } from '../domain/network/filterConditions';
import { orderNetwork, type OrderedNetwork } from '../domain/network/ordering/orderNetwork';
import type { Progress } from './progress';
import type { AppRuntime } from './runtime';

export interface NetworkViewRequest {
  surveyId: string;
  /** Null until the user chooses one. */
  insectField: InsectField | null;
  filter: NetworkFilter;
}

export interface NetworkView {
  insectField: InsectField;
  filter: NetworkFilter;
  ordered: OrderedNetwork;
}

/**
 * Loads and orders the network. So that the screen does not move, it keeps the insect field of a `previous` view with
 * edges, and its order when the network is equal.
 */
export async function loadNetworkView(
  runtime: AppRuntime,
  { surveyId, insectField: chosenField, filter }: NetworkViewRequest,
  previous: NetworkView | null,
  progress: Progress,
): Promise<NetworkView> {
  const shownField = previous?.ordered.network.edges.length ? previous.insectField : null;
  const insectField =
    chosenField ??
    shownField ??
    (await runtime.database.read((sql) => findDefaultInsectField(sql, surveyId)));
  const network = await runtime.database.read((sql) => loadNetwork(sql, surveyId, insectField, filter));
  const isUnchanged =
    previous !== null && JSON.stringify(previous.ordered.network) === JSON.stringify(network);
  return {
    insectField,
    filter,
    ordered: isUnchanged ? previous.ordered : await orderNetwork(network, progress.report),
  };
}

import { configure, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '../../App';
import type { FakeDevice } from '../../dev/fakes/createFakeServices';
import { interceptStorageCalls } from '../../dev/fakes/interceptStorageCalls';
import { SURVEY_STRINGS } from '../../src/data/strings/surveys';
import type { AppServices } from '../../types/services';
import { createTestRuntime, type TestRuntime } from './createTestRuntime';

export * from './userActions';

const SURVEY_LIST_TEXT = new RegExp(`^(${SURVEY_STRINGS.listTitle}|${SURVEY_STRINGS.emptyTitle})$`);

configure({ asyncUtilTimeout: 10_000 });

interface LaunchOptions {
  /** Text that marks the end of the launch. Defaults to the title of the survey list or of its empty state. */
  expectedText?: string | RegExp;
}

export interface RenderAppOptions<Seeded> extends LaunchOptions {
  /** Runs before the launch, to seed data and to set up `runtime.fakes`. */
  seed?(runtime: TestRuntime): Seeded | Promise<Seeded>;
  /** Replaces individual fakes. */
  services?: Partial<AppServices>;
}

export interface RenderedApp<Seeded> extends FakeDevice {
  /** A second runtime over the app's database and files, for assertions. The app does not receive its events. */
  runtime: TestRuntime;
  /** What `seed` returned. */
  seeded: Seeded;
  /** Kills the process, so that no unmount effect or pending task reaches storage, and launches the app again. */
  relaunch(options?: LaunchOptions): Promise<void>;
}

/** Renders the app and returns a function that kills it. */
async function launchApp(
  services: AppServices,
  { expectedText = SURVEY_LIST_TEXT }: LaunchOptions,
): Promise<() => Promise<void>> {
  let isKilled = false;
  const killableServices = interceptStorageCalls(services, () =>
    isKilled ? new Promise<void>(() => undefined) : undefined,
  );
  const view = await renderAsync(<App services={killableServices} />);
  await screen.findByText(expectedText);
  return () => {
    isKilled = true;
    return view.unmountAsync();
  };
}

/** Launches the app on a new fake device of the Jest preset's platform. */
export async function renderApp<Seeded = undefined>(
  options: RenderAppOptions<Seeded> = {},
): Promise<RenderedApp<Seeded>> {
  const runtime = await createTestRuntime({ platform: Platform.OS === 'android' ? 'android' : 'ios' });
  const seeded = (await options.seed?.(runtime)) as Seeded;
  const services = { ...runtime.services, ...options.services };
  let killApp = await launchApp(services, options);
  return {
    services,
    fakes: runtime.fakes,
    runtime,
    seeded,
    async relaunch(launchOptions = {}) {
      await killApp();
      killApp = await launchApp(services, launchOptions);
    },
  };
}

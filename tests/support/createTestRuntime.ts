import { createFakeServices, type Fakes, type FakeServicesOptions } from '../../dev/fakes/createFakeServices';
import { cleanUpEarlierLaunches } from '../../src/operations/cleanUpEarlierLaunches';
import { deletePendingPhotos } from '../../src/operations/photoCleanup';
import type { AppRuntime } from '../../src/operations/runtime';
import { startApp } from '../../src/operations/startApp';

export interface TestRuntime extends AppRuntime {
  fakes: Fakes;
}

/** Starts the app's runtime, without a UI, on a new fake device. It also works outside Jest. */
export async function createTestRuntime(options?: FakeServicesOptions): Promise<TestRuntime> {
  const { services, fakes } = createFakeServices(options);
  return { ...(await startApp(services)), fakes };
}

/** Launches the app again over the same database and files: rolls back an open transaction and runs the cleanup. */
export async function restartRuntime({ services, fakes }: TestRuntime): Promise<TestRuntime> {
  const runtime = await startApp(services);
  await cleanUpEarlierLaunches(runtime);
  await deletePendingPhotos(runtime);
  return { ...runtime, fakes };
}

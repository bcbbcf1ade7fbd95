import { createFakeServices, type Fakes, type FakeServicesOptions } from '../../dev/fakes/createFakeServices';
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

/** Starts another runtime over the same database and files. An open transaction is rolled back. */
export async function restartRuntime({ services, fakes }: TestRuntime): Promise<TestRuntime> {
  return { ...(await startApp(services)), fakes };
}

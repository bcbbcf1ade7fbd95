import type { AppServices } from '../../types/services';

/** `name` is, for example, `sql.run`, `fileSystem.moveFile`, `writer.write` or `image.saveJpeg`. */
export type StorageCallHook = (name: string, parameters: unknown[]) => void | Promise<void>;

const SYNCHRONOUS_METHODS = new Set(['getDocumentUri', 'getCacheUri', 'getImageUri', 'release']);

/** The methods whose result is itself intercepted, and the name of that result. */
const RESULT_NAMES: Record<string, string> = {
  'fileSystem.openReader': 'reader',
  'fileSystem.openWriter': 'writer',
  'imageProcessor.open': 'image',
};

function interceptMethods<Target extends object>(
  target: Target,
  targetName: string,
  beforeCall: StorageCallHook,
): Target {
  return new Proxy(target, {
    get(_target, key) {
      const member: unknown = Reflect.get(target, key);
      if (typeof member !== 'function' || typeof key !== 'string' || SYNCHRONOUS_METHODS.has(key)) {
        return member;
      }
      const name = `${targetName}.${key}`;
      const resultName = RESULT_NAMES[name];
      return async (...parameters: unknown[]) => {
        await beforeCall(name, parameters);
        const result = await member.apply(target, parameters);
        return resultName ? interceptMethods(result, resultName, beforeCall) : result;
      };
    },
  });
}

/**
 * Returns `services` with `beforeCall` awaited before every asynchronous database, file and image call. The hook can
 * delay the call, reject to inject a failure, or never settle to simulate a killed process.
 */
export function interceptStorageCalls(services: AppServices, beforeCall: StorageCallHook): AppServices {
  return {
    ...services,
    fileSystem: interceptMethods(services.fileSystem, 'fileSystem', beforeCall),
    imageProcessor: interceptMethods(services.imageProcessor, 'imageProcessor', beforeCall),
    openSqlConnection: async () => interceptMethods(await services.openSqlConnection(), 'sql', beforeCall),
  };
}

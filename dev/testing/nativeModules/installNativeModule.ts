import { NativeModules } from 'react-native';
import { version as nitroVersion } from 'react-native-nitro-modules/package.json';

type RequireExpoModule = (name: string) => unknown;

const hybridObjectsByName = new Map<string, object>();

/** Libraries look their native module up at import, so a test must import its stubs first. */
export function installNativeModule<Stub extends object>(name: string, stub: Stub): Stub {
  Object.defineProperty(NativeModules, name, { configurable: true, value: stub });
  return stub;
}

export function installExpoModule<Stub extends object>(name: string, stub: Stub): Stub {
  const expoModules =
    jest.requireMock<
      Record<'requireNativeModule' | 'requireOptionalNativeModule', RequireExpoModule>
    >('expo-modules-core');
  for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule'] as const) {
    const requireOtherModule = expoModules[functionName];
    expoModules[functionName] = moduleName =>
      moduleName === name ? stub : requireOtherModule(moduleName);
  }
  return stub;
}

export function installHybridObject<Stub extends object>(name: string, stub: Stub): Stub {
  hybridObjectsByName.set(name, stub);
  Object.assign(globalThis, {
    NitroModulesProxy: {
      version: nitroVersion,
      createHybridObject: (objectName: string) => hybridObjectsByName.get(objectName),
    },
  });
  return stub;
}

/** Returns a mock function whose calls and `defaultImplementation` are reset before each test. */
export function createMethodStub<Parameters extends unknown[], Result>(
  defaultImplementation: (...parameters: Parameters) => Result,
): jest.Mock<Result, Parameters> {
  const methodStub = jest.fn(defaultImplementation);
  beforeEach(() => {
    methodStub.mockReset().mockImplementation(defaultImplementation);
  });
  return methodStub;
}

/** Builds the error with which a native promise rejects. */
export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

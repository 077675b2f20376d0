import Constants from 'expo-constants';

declare global {
  /** Set by tests and benchmarks, whose server has a port of its own. */
  var kadebookServerUrl: string | undefined;
}

/** By default, the dev server on the machine that serves the app. */
export function devServerUrl(): string {
  const { hostUri, extra } = Constants.expoConfig ?? {};
  return (
    globalThis.kadebookServerUrl ??
    process.env.EXPO_PUBLIC_SERVER_URL ??
    `http://${hostUri?.split(':')[0] ?? '127.0.0.1'}:${extra?.serverPort}`
  );
}

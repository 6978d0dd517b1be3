import { config as loadDotenv } from 'dotenv';

/** Loads `.env` and runs an entry point. A failure prints one line and exits with status 1. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  loadDotenv({ quiet: true });
  try {
    await main();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}

export function closeOnSignal(closeResources: () => Promise<void>): void {
  let isClosing = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      if (isClosing) return;
      isClosing = true;
      void closeResources().then(() => process.exit(0));
    });
  }
}

import { createMemoryBackend } from './memoryBackend';
import { createServerBackend } from './serverBackend';

/** Defines the tests of `defineTests(backend)` twice: for the in-memory API and the real server. */
export function describeBackends(defineTests) {
  describe.each([createMemoryBackend(), createServerBackend()])('$name', (backend) => {
    defineTests(backend);
  });
}

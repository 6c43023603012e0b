import { TestEnvironment } from 'jest-environment-node';

import { startTemporaryStack } from '../stack/temporaryStack.mjs';

/** Gives the test `globalThis.stack`: a real server on its own database, which it may kill. */
export default class StackEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.stack = await startTemporaryStack();
  }

  async teardown() {
    await this.global.stack?.close();
    await super.teardown();
  }
}
